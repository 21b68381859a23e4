/**
 * `request` resolves to `{ status, headers, body }` for any reply. The method shortcuts resolve to the body,
 * and reject on a refusal with an error that has `status`, `code` and `message`.
 */
export function createHttpClient(baseUrl, token = undefined) {
  async function request(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  function createShortcut(method) {
    return async (path, body = undefined, headers = {}) => {
      const response = await request(method, path, body, headers);
      if (response.status < 400) return response.body;
      throw Object.assign(new Error(response.body.message), {
        status: response.status,
        code: response.body.code,
        route: `${method} ${path}`,
      });
    };
  }

  return {
    token,
    request,
    get: createShortcut('GET'),
    post: createShortcut('POST'),
    put: createShortcut('PUT'),
    patch: createShortcut('PATCH'),
    delete: createShortcut('DELETE'),
  };
}

/** Awaits calls that are already in flight, and counts them by refusal code, or `ok` for a success. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
