import { createContext } from '@kaurimi/server/context/transaction';
import { createSession } from '@kaurimi/server/features/auth/sessions';
import type { Runtime } from '@kaurimi/server/runtime';
import type { FastifyInstance } from 'fastify';

import type { TestLoginGroup } from '../testLogin';

export async function listTestLogins({ poolAccess: { db } }: Runtime): Promise<TestLoginGroup[]> {
  const families = await db
    .selectFrom('families')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('removedAt', 'is', null)
    .orderBy('sequence')
    .execute();
  const users = await db.selectFrom('users').selectAll().orderBy('id').execute();

  const familyGroups = families.map((family) => ({
    title: `${family.name} (${family.plan})`,
    logins: members
      .filter((member) => member.familyId === family.id)
      .map(({ id, name, role, colorIndex, userId }) => ({
        ownerId: id,
        name,
        colorIndex,
        description: [role, users.find((user) => user.id === userId)?.email].filter(Boolean).join(', '),
      })),
  }));
  const loginsWithoutFamily = users
    .filter((user) => !members.some((member) => member.userId === user.id))
    .map((user, colorIndex) => ({
      ownerId: user.id,
      name: user.email,
      colorIndex,
      description: 'no family',
    }));
  return [...familyGroups, { title: 'Relatives and new users', logins: loginsWithoutFamily }].filter(
    (group) => group.logins.length > 0,
  );
}

export function registerTestLogins(server: FastifyInstance, runtime: Runtime): void {
  server.get('/dev/test-logins', () => listTestLogins(runtime));

  server.post<{ Params: { ownerId: string } }>(
    '/dev/test-logins/:ownerId',
    async ({ params: { ownerId } }) => {
      const context = createContext(runtime);
      const member = await context.db
        .selectFrom('members')
        .select('userId')
        .where('id', '=', ownerId)
        .executeTakeFirst();
      const identity = member
        ? { userId: member.userId, memberId: ownerId }
        : { userId: ownerId, memberId: null };
      return { ownerId, token: await createSession(context, { ...identity, platform: 'other' }) };
    },
  );
}
