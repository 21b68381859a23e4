const HTTPS_URL = /^https:\/\/[^/]/i;
const LOOPBACK_HTTP_URL = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

export function isSecureApiUrl(apiUrl: string): boolean {
  return HTTPS_URL.test(apiUrl) || LOOPBACK_HTTP_URL.test(apiUrl);
}
