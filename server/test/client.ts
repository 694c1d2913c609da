export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else the text. */
  body: any;
}

type Fields = Record<string, string>;

/** Calls the API over HTTP. A string is sent as it is, any other body as JSON. */
export function apiClient(url: string, token?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: Fields = {},
  ): Promise<Answer> {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : text,
    };
  }

  return {
    request,
    get: (path: string, headers?: Fields) => request('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Fields) => request('POST', path, body, headers),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;
