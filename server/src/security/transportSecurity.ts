import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { isLoopbackHost } from '@kaurimi/core/rules/loopback';

import type { Settings } from '../settings';
import { StartupError } from '../startup';

function readSettingFile(settings: Settings, name: 'TLS_CERT_FILE' | 'TLS_KEY_FILE'): Buffer {
  const filePath = settings[name];
  if (filePath === undefined)
    throw new StartupError(`${name} is not set: TLS needs both a certificate and a key`);
  try {
    return readFileSync(filePath);
  } catch (error) {
    throw new StartupError(`${name} is not readable: ${(error as Error).message}`);
  }
}

/** Returns null when the server does not terminate TLS itself. */
export function loadTlsCredentials(settings: Settings): { cert: Buffer; key: Buffer } | null {
  if (!settings.TLS_CERT_FILE && !settings.TLS_KEY_FILE) return null;
  const credentials = {
    cert: readSettingFile(settings, 'TLS_CERT_FILE'),
    key: readSettingFile(settings, 'TLS_KEY_FILE'),
  };
  try {
    createSecureContext(credentials);
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE and TLS_KEY_FILE are not a matching PEM pair: ${(error as Error).message}`,
    );
  }
  return credentials;
}

export function assertEncryptedTransport({ HOST, TLS_CERT_FILE, TLS_PROXY_ADDRESSES }: Settings): void {
  if (isLoopbackHost(HOST) || TLS_CERT_FILE || TLS_PROXY_ADDRESSES) return;
  throw new StartupError(
    `HOST=${HOST} is not a loopback address. Set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY_ADDRESSES if a proxy terminates TLS.`,
  );
}
