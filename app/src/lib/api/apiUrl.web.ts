/** The API server also serves the web app. */
export function getApiUrl(): string {
  return window.location.origin;
}
