import type { Plan } from '@kaurimi/core/api/family';

export interface Clock {
  now(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  send(message: MailMessage): Promise<void>;
}

export interface PhotoStorage {
  write(familyId: string, photoId: string, jpeg: Buffer): Promise<void>;
  read(familyId: string, photoId: string): Promise<Buffer>;
  remove(familyId: string, photoId: string): Promise<void>;
  removeFamily(familyId: string): Promise<void>;
}

export interface PushSender {
  send(deviceId: string, title: string, body: string): Promise<void>;
}

/** The source of truth for a family's paid plan. */
export interface BillingVerifier {
  getPlan(familyId: string): Promise<Plan>;
}

/** What an entry point passes to the server. The server works without `push` and `billing`. */
export interface ServerServices {
  clock: Clock;
  mail: MailService;
  photoStorage: PhotoStorage;
  push?: PushSender;
  billing?: BillingVerifier;
}
