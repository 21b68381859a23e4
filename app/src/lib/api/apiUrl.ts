/** Expo inlines EXPO_PUBLIC_API_URL when it builds the bundle. */
export function getApiUrl(): string {
  return (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
}
