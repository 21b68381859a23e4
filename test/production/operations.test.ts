import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createFamily, earnCoins, getViewer, unlockPin } from '../support/families';
import { createHttpClient } from '../support/httpClient';
import { createPhotoUpload } from '../support/photos';
import { runAdminCommand } from '../support/productionServer';
import { setUpDeployment } from './setUpDeployment';

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'kaurimi-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

function runDocumentedCommands(heading, cwd, { variables }) {
  const manual = readFileSync(new URL('../../docs/server.md', import.meta.url), 'utf8');
  const [, script] = new RegExp(`## ${heading}\\n.*?\`\`\`sh\\n(.*?)\`\`\``, 's').exec(manual);
  execFileSync('bash', ['-ec', script], { cwd, env: { ...process.env, ...variables } });
}

test('the backup and restore commands in the docs bring back balances, sessions and photos', async () => {
  const original = await setUpDeployment();
  const { parent, child } = await createFamily(await original.startServer());
  await earnCoins(parent, child, 50);
  const photo = await child.post('/photos', await createPhotoUpload());
  const backupDirectory = createTemporaryDirectory();
  runDocumentedCommands('Backup', backupDirectory, original.environment);

  const restored = await setUpDeployment();
  runDocumentedCommands('Restore', backupDirectory, restored.environment);
  const restoredChild = createHttpClient((await restored.startServer()).url, child.token);
  expect(await getViewer(restoredChild)).toMatchObject({ spendable: 40, savings: 10 });
  expect(await restoredChild.get(photo.url)).toEqual(await child.get(photo.url));
  expect(await runAdminCommand(restored.environment, 'check-ledger')).toContain('agree');
});

test('check-ledger exits with 1 and names a member whose balance was altered', async () => {
  const { environment, database, startServer } = await setUpDeployment();
  const { child } = await createFamily(await startServer());
  await database.query('update members set spendable = 1 where id = $1', [child.id]);
  await expect(runAdminCommand(environment, 'check-ledger')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(child.id),
  });
});

test('set-plan changes the plan of a family on a running server', async () => {
  const { environment, startServer } = await setUpDeployment();
  const { family, parent } = await createFamily(await startServer(), { childNames: [] });
  await runAdminCommand(environment, 'set-plan', family.id, 'premium');
  expect(await parent.get('/family')).toMatchObject({ plan: 'premium' });
});

test('the server serves HTTPS with a certificate', async () => {
  const cwd = createTemporaryDirectory();
  const opensslArguments =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', opensslArguments.split(' '), { cwd, stdio: 'ignore' });
  const TLS_CERT_FILE = path.join(cwd, 'cert.pem');
  const { url } = await (
    await setUpDeployment()
  ).startServer({ TLS_CERT_FILE, TLS_KEY_FILE: path.join(cwd, 'key.pem') });
  const [response] = await once(
    https.get(`${url}/health`, { ca: readFileSync(TLS_CERT_FILE), agent: false }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
});

test('an unreachable database stops the start with one line that names DATABASE_URL', async () => {
  const { environment, startServer } = await setUpDeployment();
  await environment.inbox.close();
  const closedPort = environment.inbox.port;
  await expect(startServer({ DATABASE_URL: `postgres://127.0.0.1:${closedPort}/kaurimi` })).rejects.toThrow(
    /^Cannot connect to PostgreSQL.*DATABASE_URL\.\n$/,
  );
});

test('the log holds no token, code or address, even at debug level', async () => {
  const server = await (await setUpDeployment()).startServer({ LOG_LEVEL: 'debug' });
  const { parent, child } = await createFamily(server);
  await unlockPin(parent);
  await server.stop();
  const secrets = [
    parent.token,
    child.token,
    parent.email,
    `"${server.inbox.getLatestCode(parent.email)}"`,
    '"1234"',
  ];
  expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
});
