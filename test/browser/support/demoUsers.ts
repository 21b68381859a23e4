import { createContext } from '@kaurimi/server/context/transaction';
import { createSession } from '@kaurimi/server/features/auth/sessions';

import { seedDemoFamilies } from '../../../dev/server/seed/seedDemoFamilies';
import { addMember, signIn } from '../../support/families';
import { createHttpClient } from '../../support/httpClient';

/** A Thursday, so that the week's leaderboard has a few days on it. */
export const DEMO_TIME = '2027-03-04T15:00:00Z';

async function signInChild(server, name) {
  const [{ id }] = await server.query('select id from members where name = $1', [name]);
  const token = await createSession(createContext(server.runtime), {
    userId: null,
    memberId: id,
    platform: 'web',
  });
  return { ...createHttpClient(server.url, token), id };
}

/** Seeds the demo families, and returns a client for each kind of user with the ids of the child's records. */
export async function seedDemoUsers(server) {
  server.clock.setTime(DEMO_TIME);
  await seedDemoFamilies(server.runtime.settings, new Date(DEMO_TIME));
  const child = await signInChild(server, 'Mia');
  const freeParent = await signIn(server, 'sam@example.com');
  const users = {
    child,
    freeParent,
    parent: await signIn(server, 'ada@example.com'),
    relative: await signIn(server, 'grandma@example.com'),
    newUser: await signIn(server, 'new@example.com'),
    unconfirmedAdult: await addMember(server, freeParent, { name: 'Ben', role: 'adult' }),
  };
  const { tasks, goals, recentRewards } = (await child.get('/home')).overview;
  const task = tasks.find(({ status }) => status === 'open');
  return { users, ids: { member: child.id, task: task.id, goal: goals[0].id, reward: recentRewards[0].id } };
}
