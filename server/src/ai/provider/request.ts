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

const OUT_OF_QUOTA = /insufficient_quota|exceeded your current quota/i;
const MODERATED = /moderation|flagged|content_(filter|policy)/i;

function retryAfterMs(headers: Headers): number {
  const milliseconds = Number(headers.get('retry-after-ms') ?? NaN);
  const header = headers.get('retry-after') ?? '0';
  const waits = [milliseconds, Number(header) * 1000, Date.parse(header) - Date.now()];
  return Math.max(0, waits.find(Number.isFinite) ?? 0);
}

/** The body is only searched, never kept: it can echo the prompt. */
async function failureOf(response: Response): Promise<ModelFailure> {
  const { status, headers } = response;
  const body = await response.text();
  if ((status === 400 || status === 403) && MODERATED.test(body)) {
    return new ModelFailure('refused', `moderation, HTTP ${status}`);
  }
  const passes = status === 408 || status >= 500 || (status === 429 && !OUT_OF_QUOTA.test(body));
  return outage(`HTTP ${status}`, passes ? retryAfterMs(headers) : null);
}

/** Posts to the provider and reads its answer. Whatever goes wrong is thrown as a `ModelFailure`. */
export async function post<Value>(
  { baseUrl, apiKey, model, extraBody }: Endpoint,
  request: { path: string; body: Record<string, unknown>; signal: AbortSignal },
  read: (response: Response) => Promise<Value>,
): Promise<Value> {
  const fields = Object.entries({ model, ...request.body, ...extraBody });
  try {
    const response = await fetch(baseUrl + request.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: JSON.stringify(Object.fromEntries(fields.filter(([, value]) => value !== null))),
      signal: request.signal,
    });
    if (!response.ok) throw await failureOf(response);
    return await read(response);
  } catch (error) {
    if (error instanceof ModelFailure) throw error;
    if (request.signal.aborted) throw new ModelFailure('timeout', 'the deadline passed');
    throw outage(error instanceof SyntaxError ? 'the response is not JSON' : 'the connection failed');
  }
}
