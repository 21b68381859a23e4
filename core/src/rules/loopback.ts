/** Traffic to these hosts never leaves the machine, so it is the only traffic allowed without TLS. */
export function isLoopbackHost(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}
