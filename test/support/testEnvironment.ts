import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, ensureDatabase } from '../../dev/server/localDatabase';
import { startSmtpInbox } from './smtpInbox';

/** Creates an empty database, an SMTP inbox and a photo directory, and the server settings that name them. */
export async function createTestEnvironment() {
  const databaseName = `kaurimi_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startSmtpInbox();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'kaurimi-photos-'));
  return {
    inbox,
    variables: {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
      MAIL_FROM: 'Kaurimi <kaurimi@example.com>',
      PHOTO_DIR: photoDirectory,
      PORT: '0',
    },
    async close() {
      await inbox.close();
      await dropDatabase(databaseName);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}
