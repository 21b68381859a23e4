import { assertDatabaseReachable } from '@kaurimi/server/db/migrate';
import { runEntryPoint } from '@kaurimi/server/startup';

import { MAINTENANCE_DATABASE_URL } from '../../dev/server/localDatabase';
import { findChromium } from './findChromium';

await runEntryPoint(async () => {
  await assertDatabaseReachable(MAINTENANCE_DATABASE_URL);
  findChromium();
});
