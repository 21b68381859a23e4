import { familyEndpoints } from '@kaurimi/core/api/family';
import { memberEndpoints } from '@kaurimi/core/api/members';
import { taskEndpoints } from '@kaurimi/core/api/tasks';
import type { Settings } from '@kaurimi/server/settings';

import { createSeedApi, type SeedApi } from './seedApi';

export const DEMO_PIN = '1234';

async function seedFreeFamily(api: SeedApi): Promise<void> {
  const callAsParent = await api.signIn('sam@example.com');
  await callAsParent(familyEndpoints.create, {
    body: {
      name: 'The Riveras',
      parentName: 'Sam',
      currencyCode: 'USD',
      coinRate: 10,
      language: 'en',
      timeZone: 'America/New_York',
      pin: DEMO_PIN,
    },
  });
  await callAsParent(memberEndpoints.create, { body: { name: 'Nina', role: 'child' } });
  await callAsParent(taskEndpoints.create, {
    body: { title: 'Make the bed', icon: 'bed', reward: 5, recurrence: 'daily', allChildren: true },
  });
}

/** Does nothing when the database already has a family. */
export async function seedDemoFamilies(settings: Settings): Promise<void> {
  const api = await createSeedApi(settings);
  const existingFamily = await api.runtime.poolAccess.db
    .selectFrom('families')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!existingFamily) await seedFreeFamily(api);
  await api.close();
}
