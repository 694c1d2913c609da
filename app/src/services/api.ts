import type { ErrorBody, Page } from '@reply-coach/core';
import { type AxiosError, type AxiosRequestConfig, create } from 'axios';
import { API_URL, REQUEST_TIMEOUT_MS } from '../config';
import { ApiError } from './apiError';
import { currentSession, endSession } from './sessionService';

export function authorization(): { Authorization?: string } {
  const session = currentSession();
  return session ? { Authorization: `Bearer ${session.sessionToken}` } : {};
}

/** Turns a refusal into an error. A 401 also ends the session, unless it answers an earlier one. */
export function refusal(
  status: number,
  body: Partial<ErrorBody> | null,
  sentAuthorization: unknown,
): ApiError {
  if (status === 401 && sentAuthorization && sentAuthorization === authorization().Authorization) {
    void endSession();
  }
  // A body without a code comes from a proxy in front of the server.
  return new ApiError(body?.code ?? 'unreachable', status);
}

const client = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

async function request<Body>(config: AxiosRequestConfig): Promise<Body> {
  const headers = { ...authorization(), ...config.headers };
  try {
    return (await client.request<Body>({ ...config, headers })).data;
  } catch (error) {
    const { response, code } = error as AxiosError<Partial<ErrorBody>>;
    if (response) throw refusal(response.status, response.data, headers.Authorization);
    throw new ApiError(code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
  }
}

const withBody =
  (method: string) =>
  <Body>(url: string, data?: unknown, config?: AxiosRequestConfig): Promise<Body> =>
    request({ ...config, method, url, data: data ?? {} });

export const api = {
  get: <Body>(url: string, config?: AxiosRequestConfig): Promise<Body> => request({ ...config, url }),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: <Body = void>(url: string): Promise<Body> => request({ method: 'DELETE', url }),
};

/** For an AI call: the same key gives the same result, and is charged once. */
export const withKey = (key: string): AxiosRequestConfig => ({ headers: { 'Idempotency-Key': key } });

export function getPage<Item>(url: string, cursor: string | null): Promise<Page<Item>> {
  return api.get(url, { params: { cursor } });
}

/** For the lists that the server caps, which are small enough to hold whole. */
export async function getWholeList<Item>(url: string): Promise<Page<Item>> {
  let page = await getPage<Item>(url, null);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await getPage<Item>(url, page.nextCursor);
    items.push(...page.items);
  }
  return { items, nextCursor: null };
}
