export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Calls the API over real HTTP. `path` may also be an absolute URL from a response. */
export function createApiClient(baseUrl: string, accessToken?: string) {
  async function request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  return {
    request,
    get: (path: string, headers?: Record<string, string>) =>
      request('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      request('POST', path, body, headers),
    put: (path: string) => request('PUT', path),
    patch: (path: string, body: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
    uploadClip: (path: string, clip: Uint8Array, headers?: Record<string, string>) =>
      request('POST', path, createClipForm(clip), headers),
  };
}

export function createClipForm(clip: Uint8Array) {
  const form = new FormData();
  form.append('clip', new Blob([Buffer.from(clip)], { type: 'audio/wav' }), 'clip.wav');
  return form;
}
