import { accessSync, constants, mkdirSync } from 'node:fs';

import type { Settings } from '../settings';
import { StartupError } from '../startup';
import { createFilePhotoStorage } from './filePhotoStorage';
import { createSmtpMailService } from './smtpMail';
import type { ServerServices } from './types';

function preparePhotoDirectory(photoDirectory: string): void {
  try {
    mkdirSync(photoDirectory, { recursive: true, mode: 0o700 });
    accessSync(photoDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`PHOTO_DIR is not a writable directory: ${(error as Error).message}`);
  }
}

export function createProductionServices(settings: Settings): ServerServices {
  preparePhotoDirectory(settings.PHOTO_DIR);
  return {
    clock: { now: () => new Date() },
    mail: createSmtpMailService(settings.SMTP_URL, settings.MAIL_FROM),
    photoStorage: createFilePhotoStorage(settings.PHOTO_DIR),
  };
}
