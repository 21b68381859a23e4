import http from 'node:http';

/** Uses node:http, because fetch costs about as much CPU time as the server's own work on a call. */
export function sendJson({ url, method, headers, body = undefined }) {
  return new Promise((resolve, reject) => {
    const bodyText = body ? JSON.stringify(body) : '';
    const contentHeaders = {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(bodyText),
    };
    const request = http.request(url, { method, headers: { ...headers, ...contentHeaders } }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('end', () => resolve({ status: response.statusCode, body: text && JSON.parse(text) }));
    });
    request.on('error', reject).end(bodyText);
  });
}
