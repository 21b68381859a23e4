import { Share } from 'react-native';

import { writeCacheFile } from './writeCacheFile';

/** The iOS implementation. Android and the web have sibling files. */
export async function shareCsvFile(fileName: string, content: ArrayBuffer): Promise<void> {
  await Share.share({ url: writeCacheFile(fileName, content) });
}
