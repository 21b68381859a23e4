import { isLoopbackHost } from '@kaurimi/core/rules/loopback';

const URL_SCHEME_AND_HOST = /^(https?):\/\/([^/]+?)(:\d+)?(\/|$)/;

export function isSecureApiUrl(apiUrl: string): boolean {
  const [, scheme, host = ''] = URL_SCHEME_AND_HOST.exec(apiUrl.toLowerCase()) ?? [];
  return scheme === 'https' || isLoopbackHost(host);
}
