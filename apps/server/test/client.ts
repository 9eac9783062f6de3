export interface Answer {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed if it is JSON, otherwise text. */
  body: any;
}

/** Calls the API over HTTP. A FormData or URLSearchParams body goes as it is, and any other as JSON. */
export function apiClient(url: string, token?: () => Promise<string> | string) {
  async function call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const asItIs = body === undefined || body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: asItIs ? body : JSON.stringify(body),
      headers: {
        ...(!asItIs && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${await token()}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }
  return {
    call,
    get: (path: string, headers?) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?) => call('POST', path, body, headers),
    put: (path: string, body?: unknown, headers?) => call('PUT', path, body, headers),
    delete: (path: string) => call('DELETE', path),
    upload(bytes: Uint8Array, name: string, query = '', headers?) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return call('POST', `/files${query}`, form, headers);
    },
  };
}
