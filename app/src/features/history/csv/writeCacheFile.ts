import { File, Paths } from 'expo-file-system';

/** Replaces any file of that name in the cache directory, and returns its URI. */
export function writeCacheFile(fileName: string, content: ArrayBuffer): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(content));
  return file.uri;
}
