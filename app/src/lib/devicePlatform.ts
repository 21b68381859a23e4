import type { DevicePlatform } from '@kaurimi/core/api/auth';
import { Platform } from 'react-native';

export const DEVICE_PLATFORM = Platform.select<DevicePlatform>({
  ios: 'ios',
  android: 'android',
  web: 'web',
  default: 'other',
});
