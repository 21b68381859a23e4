import { shareAsync } from 'expo-sharing';

import { writeCacheFile } from './writeCacheFile';

/** React Native's Share cannot attach a file on Android. */
export async function shareCsvFile(fileName: string, content: ArrayBuffer): Promise<void> {
  await shareAsync(writeCacheFile(fileName, content), { mimeType: 'text/csv' });
}
