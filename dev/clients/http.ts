/** JSON over HTTP. The named methods answer the body, and throw unless the status is 2xx. */
export function httpClient(baseUrl: string, token?: string) {
  async function request<Body>(method: string, path: string, body?: unknown) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const { status, ok, headers } = response;
    const text = await response.text();
    const isJson = headers.get('content-type')?.includes('json');
    return { status, ok, headers, body: (isJson ? JSON.parse(text) : text) as Body };
  }

  const sender =
    (method: string) =>
    async <Body = unknown>(path: string, body?: unknown): Promise<Body> => {
      const answer = await request<Body>(method, path, body);
      if (!answer.ok)
        throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
      return answer.body;
    };

  return {
    request,
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
  };
}

export type HttpClient = ReturnType<typeof httpClient>;
