import { Agent, type Dispatcher, interceptors, request } from 'undici';
import { ModelFailure, outage } from '../failure.ts';

/** What the stand-in calls itself in every answer, wherever it is reached. */
export const STAND_IN_MODEL = 'stand-in';

export interface Endpoint {
  baseUrl: string;
  apiKey?: string | undefined;
  model: string;
  /** Merged into every request; a null removes one of our own fields. */
  extraBody: Record<string, unknown>;
}

export type Response = Dispatcher.ResponseData;

// Not `fetch`: its web streams cost more for each token, and it hangs up after four idle seconds, which
// would put a TLS handshake before most first replies.
const dispatcher = new Agent({ keepAliveTimeout: 60_000 }).compose(
  interceptors.redirect({ maxRedirections: 3 }),
);

const OUT_OF_QUOTA = /insufficient_quota|exceeded your current quota/i;
const MODERATED = /moderation|flagged|content_(filter|policy)/i;

function retryAfterMs(headers: Response['headers']): number {
  const milliseconds = Number(headers['retry-after-ms']);
  const header = String(headers['retry-after'] ?? 0);
  const waits = [milliseconds, Number(header) * 1000, Date.parse(header) - Date.now()];
  return Math.max(0, waits.find(Number.isFinite) ?? 0);
}

/** The body is only searched, never kept: it can echo the prompt. */
async function failureOf(response: Response): Promise<ModelFailure> {
  const { statusCode: status, headers } = response;
  const body = await response.body.text();
  if ((status === 400 || status === 403) && MODERATED.test(body)) {
    return new ModelFailure('refused', `moderation, HTTP ${status}`);
  }
  const passes = status === 408 || status >= 500 || (status === 429 && !OUT_OF_QUOTA.test(body));
  return outage(`HTTP ${status}`, passes ? retryAfterMs(headers) : null);
}

/** Posts to the provider and reads its answer. Whatever goes wrong is thrown as a `ModelFailure`. */
export async function post<Value>(
  { baseUrl, apiKey, model, extraBody }: Endpoint,
  call: { path: string; body: Record<string, unknown>; signal: AbortSignal },
  read: (response: Response) => Promise<Value>,
): Promise<Value> {
  const fields = Object.entries({ model, ...call.body, ...extraBody });
  try {
    const response = await request(baseUrl + call.path, {
      dispatcher,
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'user-agent': 'ai-dating-reply-coach',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(Object.fromEntries(fields.filter(([, value]) => value !== null))),
      signal: call.signal,
    });
    if (response.statusCode >= 300) throw await failureOf(response);
    return await read(response);
  } catch (error) {
    if (error instanceof ModelFailure) throw error;
    if (call.signal.aborted) throw new ModelFailure('timeout', 'the deadline passed');
    throw outage(error instanceof SyntaxError ? 'the response is not JSON' : 'the connection failed');
  }
}
