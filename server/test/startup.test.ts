import { expect, onTestFinished, test } from 'vitest';

import { createTestEnvironment } from '../../test/support/testEnvironment';
import { migrateDatabase } from '../src/db/migrate';
import { assertEncryptedTransport, loadTlsCredentials } from '../src/security/transportSecurity';
import { buildSmtpOptions } from '../src/services/smtpMail';
import { parseSettings } from '../src/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/kaurimi',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'kaurimi@example.com',
  PHOTO_DIR: 'photos',
};

test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named', (name) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name} is not set`);
});

test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PORT', 'NEW_FAMILY_PLAN', 'TLS_PROXY_ADDRESSES'])(
  'an invalid %s is named',
  (name) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: 'nonsense' })).toThrow(`${name} is invalid`);
  },
);

test('the defaults are loopback and the free plan', () => {
  expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({ HOST: '127.0.0.1', NEW_FAMILY_PLAN: 'free' });
});

test('a HOST beyond loopback is refused without TLS', () => {
  expect(() => assertEncryptedTransport({ HOST: '0.0.0.0' })).toThrow(/TLS_CERT_FILE/);
});

test.each([{ TLS_CERT_FILE: 'cert.pem' }, { TLS_PROXY_ADDRESSES: ['127.0.0.1'] }])(
  'a HOST beyond loopback is accepted with %o',
  (settings) => {
    expect(() => assertEncryptedTransport({ HOST: '0.0.0.0', ...settings })).not.toThrow();
  },
);

test('a key without a certificate is refused', () => {
  expect(() => loadTlsCredentials({ TLS_KEY_FILE: 'key.pem' })).toThrow('TLS_CERT_FILE is not set');
});

test.each([
  ['smtp://mail.example.com', true],
  ['smtp://mail.example.com?ignoreTLS=true&requireTLS=false', true],
  ['smtp://127.0.0.1:25', false],
])('%s has requireTLS=%s', (smtpUrl, requireTLS) => {
  expect(buildSmtpOptions(smtpUrl)).toMatchObject({ requireTLS, ignoreTLS: !requireTLS });
});

test('four concurrent migrators all succeed on an empty database', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(environment.close);
  const results = await Promise.allSettled(
    [1, 2, 3, 4].map(() => migrateDatabase(environment.variables.DATABASE_URL)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
