import { fileURLToPath } from 'node:url';

import { createServer } from './createServer';
import { migrateDatabase } from './db/migrate';
import { registerWebApp } from './http/webApp';
import { createRuntime } from './runtime';
import { assertEncryptedTransport } from './security/transportSecurity';
import { serveUntilSignal } from './serve';
import { createProductionServices } from './services/productionServices';
import { parseSettings } from './settings';
import { runEntryPoint } from './startup';

const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../app/dist/web', import.meta.url));

await runEntryPoint(async () => {
  const settings = parseSettings(process.env);
  assertEncryptedTransport(settings);
  const runtime = createRuntime(settings, createProductionServices(settings));
  await migrateDatabase(settings.DATABASE_URL);
  const server = await createServer(runtime);
  await registerWebApp(server, WEB_APP_DIRECTORY);
  await serveUntilSignal(server, runtime);
});
