import { STORED_PHOTO_EDGE } from '@kaurimi/core/api/photos';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { savePhoto } from './photoFiles';
import type { LocalPhoto } from './types';

const JPEG_QUALITY = 0.7;

/** Scales a camera or library image down and converts it to JPEG, since the server does not read HEIC. */
export async function preparePhoto(source: {
  uri: string;
  width: number;
  height: number;
}): Promise<LocalPhoto> {
  const manipulation = ImageManipulator.manipulate(source.uri);
  if (Math.max(source.width, source.height) > STORED_PHOTO_EDGE) {
    manipulation.resize(
      source.width > source.height ? { width: STORED_PHOTO_EDGE } : { height: STORED_PHOTO_EDGE },
    );
  }
  return savePhoto(randomUUID(), await manipulation.renderAsync(), JPEG_QUALITY);
}

/** Resolves to null when the user cancels. The system picker needs no permission. */
export async function pickLibraryPhoto({ isSquare = false } = {}): Promise<LocalPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  });
  return assets?.[0] ? preparePhoto(assets[0]) : null;
}
