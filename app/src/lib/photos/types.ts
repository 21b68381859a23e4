/** A resized JPEG kept on the device until it is uploaded. `id` becomes the server's photo id. */
export interface LocalPhoto {
  id: string;
  uri: string;
}
