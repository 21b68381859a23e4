import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image. Finish it with a format and `toBuffer()`. */
export function createImage({ width = 400, height = 300, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function createPhotoUpload(file = undefined) {
  const formData = new FormData();
  formData.append('photo', new Blob([file ?? (await createImage().jpeg().toBuffer())]), 'photo.jpg');
  return formData;
}

export async function uploadPhoto(client, file = undefined, query = '') {
  return client.post(`/photos${query}`, await createPhotoUpload(file));
}
