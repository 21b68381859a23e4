import { taskEndpoints } from '@kaurimi/core/api/tasks';
import type { Settings } from '@kaurimi/server/settings';

import { createDemoFamily } from './demoFamily';
import { createSeedApi, type SeedApi } from './seedApi';
import { seedPremiumFamily } from './seedPremiumFamily';

async function seedFreeFamily(api: SeedApi): Promise<void> {
  const { callAsParent, addChild } = await createDemoFamily(api, {
    name: 'The Riveras',
    parentName: 'Sam',
    currencyCode: 'EUR',
  });
  await addChild('Nina', 100);
  await callAsParent(taskEndpoints.create, {
    body: { title: 'Make the bed', icon: 'bed', reward: 5, recurrence: 'daily', allChildren: true },
  });
}

/** Does nothing when the database already has a family. */
export async function seedDemoFamilies(settings: Settings, now = new Date()): Promise<void> {
  const api = await createSeedApi(settings);
  const existingFamily = await api.runtime.poolAccess.db
    .selectFrom('families')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (!existingFamily) {
    console.log('Seeding the demo families…');
    await seedPremiumFamily(api, now);
    await seedFreeFamily(api);
  }
  await api.close();
}
