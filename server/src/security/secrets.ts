import {
  createCipheriv,
  createDecipheriv,
  hash,
  randomBytes,
  randomInt,
  scrypt,
  timingSafeEqual,
} from 'node:crypto';
import { promisify } from 'node:util';

import { INVITE_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from '@kaurimi/core/rules/limits';

const deriveScryptKey = promisify<string, Buffer | string, number, Buffer>(scrypt);
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;
// Excludes 0, O, 1, I and L, which are easy to misread.
const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generateSignInCode(): string {
  return generateCode('0123456789', SIGN_IN_CODE_LENGTH);
}

export function generateInviteCode(): string {
  return generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
}

export function generateToken(): string {
  return randomBytes(KEY_LENGTH).toString('base64url');
}

/** For high-entropy values only. */
export function hashSha256(value: string): Buffer {
  return hash('sha256', value, 'buffer');
}

/** A slow hash with a fixed salt, for codes that must be looked up by their hash. */
export function hashInviteCode(code: string): Promise<Buffer> {
  return deriveScryptKey(code, 'kaurimi-invite-code', KEY_LENGTH);
}

/** A slow, salted hash for PINs and sign-in codes. Returns `<salt>:<hash>` in hex. */
export async function hashSecret(secret: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${(await deriveScryptKey(secret, salt, KEY_LENGTH)).toString('hex')}`;
}

export async function verifySecret(secret: string, storedHash: string): Promise<boolean> {
  const [salt = '', expectedHash = ''] = storedHash.split(':');
  return timingSafeEqual(await deriveScryptKey(secret, salt, KEY_LENGTH), Buffer.from(expectedHash, 'hex'));
}

/** AES-256-GCM. The result is the IV, the auth tag and the ciphertext, concatenated. */
export function encryptText(plaintext: string, key: Buffer): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptText(encrypted: Buffer, key: Buffer): string {
  const ciphertextOffset = IV_LENGTH + AUTH_TAG_LENGTH;
  const decipher = createDecipheriv('aes-256-gcm', key, encrypted.subarray(0, IV_LENGTH));
  decipher.setAuthTag(encrypted.subarray(IV_LENGTH, ciphertextOffset));
  return Buffer.concat([decipher.update(encrypted.subarray(ciphertextOffset)), decipher.final()]).toString();
}
