import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { addDays } from '@kaurimi/core/rules/calendar';
import { expect, onTestFinished, test } from 'vitest';

import {
  createFamily,
  generateEmail,
  getViewer,
  signIn,
  submitCompletion,
  unlockPin,
} from '../support/families';
import { createHttpClient } from '../support/httpClient';
import { createPhotoUpload } from '../support/photos';
import { runAdminCommand } from '../support/productionServer';
import { createSeededRandom } from '../support/seededRandom';
import { startSmtpInbox } from '../support/smtpInbox';
import { setUpDeployment } from './setUpDeployment';

const REWARD = 10;
const MAX_ATTEMPTS = 400;

/** These servers use the real clock, so the families live where midnight is hours away. */
function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Starts two servers and keeps four families earning, with the app's retry behavior, until it is stopped. */
async function startLoadedCluster() {
  const deployment = await setUpDeployment();
  const startServer = () => deployment.startServer({ REQUESTS_PER_MINUTE: '1000000' });
  const servers = await Promise.all([startServer(), startServer()]);
  const families = await Promise.all(
    [0, 1, 2, 3].map(() => createFamily(servers[0], { timeZone: getMiddayTimeZone() })),
  );
  let isRunning = true;
  let callCount = 0;
  onTestFinished(() => void (isRunning = false));

  async function sendUntilAcknowledged({ token }, method, path, body = {}) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount += 1) {
      const client = createHttpClient(servers[(callCount += 1) % servers.length].url, token);
      const response = await client.request(method, path, body, headers).catch(() => ({ status: 503 }));
      if (response.status < 300) return response.body;
      expect([429, 503], `${method} ${path}: ${JSON.stringify(response.body)}`).toContain(response.status);
      await sleep(25);
    }
    throw new Error(`${method} ${path} was not acknowledged in ${MAX_ATTEMPTS} attempts`);
  }

  async function earnUntilStopped({ parent, child }) {
    let approvalCount = 0;
    do {
      const { items } = await sendUntilAcknowledged(parent, 'POST', '/tasks', {
        title: 'Task',
        reward: REWARD,
        assigneeId: child.id,
      });
      const request = await sendUntilAcknowledged(child, 'POST', `/tasks/${items[0].id}/done`);
      await sendUntilAcknowledged(parent, 'POST', `/requests/${request.id}/approve`);
      approvalCount += 1;
    } while (isRunning);
    return approvalCount;
  }

  const load = Promise.all(families.map(earnUntilStopped));

  async function stopAndVerifyExactlyOnce() {
    isRunning = false;
    const approvalCounts = await load;
    for (const [index, { child }] of families.entries()) {
      const { rows } = await deployment.database.query(
        'select count(*)::int from tasks where assignee_id = $1',
        [child.id],
      );
      const { lifetimeEarned } = await getViewer(
        createHttpClient(servers[index % servers.length].url, child.token),
      );
      expect({ taskCount: rows[0].count, lifetimeEarned }).toEqual({
        taskCount: approvalCounts[index],
        lifetimeEarned: approvalCounts[index] * REWARD,
      });
    }
    expect(await runAdminCommand(deployment.environment, 'check-ledger')).toContain('agree');
  }

  return { ...deployment, startServer, servers, families, sendUntilAcknowledged, stopAndVerifyExactlyOnce };
}

test(
  'after 50 SIGKILLs, every acknowledged write and every scheduled payment is there exactly once',
  { timeout: 900_000 },
  async () => {
    const cluster = await startLoadedCluster();
    const { servers } = cluster;
    const random = createSeededRandom(1);
    const missedDayCount = 30;
    const allowanceMemberIds = [];

    for (let killIndex = 0; killIndex < 50; killIndex += 1) {
      await servers[0].stop('SIGKILL');
      // A server runs the jobs as it starts, so the next kill can land inside this catch-up.
      if (killIndex % 5 === 0) {
        const { parent, child } = await createFamily(servers[1], { timeZone: getMiddayTimeZone() });
        const startDate = addDays((await parent.get('/home')).overview.today, -missedDayCount);
        await unlockPin(parent);
        await parent.put(`/members/${child.id}/allowance`, { amount: 1, period: 'daily', startDate });
        allowanceMemberIds.push(child.id);
      }
      servers[0] = await cluster.startServer();
      await sleep(random.pickInteger(20, 400));
    }

    await cluster.stopAndVerifyExactlyOnce();
    await runAdminCommand(cluster.environment, 'run-jobs');
    const { rows } = await cluster.database.query(
      `select count(*)::int from transactions where kind = 'allowance' group by member_id`,
    );
    expect(rows).toEqual(allowanceMemberIds.map(() => ({ count: missedDayCount + 1 })));
  },
);

test('both servers recover after their database connections are dropped 20 times', async () => {
  const cluster = await startLoadedCluster();
  let droppedCount = 0;
  for (let dropIndex = 0; dropIndex < 20; dropIndex += 1) {
    await sleep(200);
    const { rowCount } = await cluster.database.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name like 'kaurimi%'`,
    );
    droppedCount += rowCount;
  }
  expect(droppedCount).toBeGreaterThan(0);
  await cluster.stopAndVerifyExactlyOnce();
});

test('sign-in fails with a clear error while the mail server is down, and works once it is back', async () => {
  const cluster = await startLoadedCluster();
  const [server] = cluster.servers;
  await server.inbox.close();
  await expect(
    createHttpClient(server.url).post('/auth/code', { email: generateEmail() }),
  ).rejects.toMatchObject({ code: 'mail_unavailable' });

  const inbox = await startSmtpInbox(server.inbox.port);
  onTestFinished(inbox.close);
  expect(await signIn({ url: server.url, inbox })).toHaveProperty('token');
  await cluster.stopAndVerifyExactlyOnce();
});

test('an upload fails while the photo directory is unavailable, and works once it is back', async () => {
  const cluster = await startLoadedCluster();
  const { child } = cluster.families[0];
  const { PHOTO_DIR } = cluster.environment.variables;
  await rename(PHOTO_DIR, `${PHOTO_DIR}-moved`);
  await expect(child.post('/photos', await createPhotoUpload())).rejects.toMatchObject({ status: 503 });

  await rename(`${PHOTO_DIR}-moved`, PHOTO_DIR);
  const { url } = await child.post('/photos', await createPhotoUpload());
  expect(await child.request('GET', url)).toMatchObject({ status: 200 });
  await cluster.stopAndVerifyExactlyOnce();
});

test('SIGTERM finishes a write that is in flight, then exits', async () => {
  const { database, startServer } = await setUpDeployment();
  const server = await startServer();
  const { parent, child } = await createFamily(server);
  const request = await submitCompletion(parent, child);
  await database.query('begin; select from families for update');
  const approval = parent.post(`/requests/${request.id}/approve`);
  await expect
    .poll(
      async () =>
        (await database.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
          .rowCount,
    )
    .toBeGreaterThan(0);

  let exitCode;
  void server.stop('SIGTERM').then((code) => (exitCode = code));
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await database.query('rollback');
  expect(await approval).toMatchObject({ status: 'approved' });
  await expect.poll(() => exitCode).toBe(0);
});
