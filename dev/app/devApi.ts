import { create as createAxios } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The API runs on the machine that serves the bundle. `npm run dev` sets EXPO_PUBLIC_API_PORT. */
function getDevApiUrl(): string {
  const bundleHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${bundleHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? port}`;
}

export const DEV_API_URL = getDevApiUrl();
export const devHttp = createAxios({ baseURL: `${DEV_API_URL}/dev` });
