interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Sends `body` as JSON, or as multipart when it is a FormData. A reply that is not JSON is bytes. */
export async function callApi<Body = Record<string, unknown>>(
  serverUrl: string,
  token: string | null,
  route: string,
  body?: unknown,
): Promise<ApiResponse<Body>> {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${serverUrl}${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const { status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, body: hasJson ? JSON.parse(bytes.toString()) : bytes };
}
