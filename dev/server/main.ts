import { fileURLToPath } from 'node:url';

import cors from '@fastify/cors';
import { createServer } from '@kaurimi/server/createServer';
import { migrateDatabase } from '@kaurimi/server/db/migrate';
import { createRuntime, type Runtime } from '@kaurimi/server/runtime';
import { serveUntilSignal } from '@kaurimi/server/serve';
import { createProductionServices } from '@kaurimi/server/services/productionServices';
import { parseSettings } from '@kaurimi/server/settings';
import { runEntryPoint } from '@kaurimi/server/startup';

import { BillingStandIn, registerBillingStandIn } from './billingStandIn';
import { startExpo } from './expoProcess';
import { ensureDatabase } from './localDatabase';
import { DEMO_PIN } from './seed/demoFamily';
import { seedDemoFamilies } from './seed/seedDemoFamilies';
import { printingMailService, printingPushSender } from './standIns';
import { listTestLogins, registerTestLogins } from './testLogins';

const APP_PORT = Number(process.env.APP_PORT || 8081);

async function printInstructions(runtime: Runtime): Promise<void> {
  const { HOST, PORT } = runtime.settings;
  console.log(`\nKaurimi app: http://localhost:${APP_PORT}/app\nKaurimi API: http://${HOST}:${PORT}\n`);
  console.log(
    `Test logins are one tap on the Welcome screen. The PIN is ${DEMO_PIN}. Sign-in codes print here.`,
  );
  for (const { title, logins } of await listTestLogins(runtime)) {
    console.log(
      `  ${title}: ${logins.map(({ name, description }) => `${name} (${description})`).join(', ')}`,
    );
  }
}

await runEntryPoint(async () => {
  const settings = parseSettings({
    // Never contacted: the mail stand-in replaces the SMTP service.
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'kaurimi@example.com',
    PHOTO_DIR: fileURLToPath(new URL('../.data/photos', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await ensureDatabase(process.env.DEV_DATABASE_NAME || 'kaurimi_dev'),
  });
  await migrateDatabase(settings.DATABASE_URL);
  await seedDemoFamilies(settings);

  const billing = new BillingStandIn();
  const runtime = createRuntime(settings, {
    ...createProductionServices(settings),
    mail: printingMailService,
    push: printingPushSender,
    billing,
  });
  const server = await createServer(runtime);
  await server.register(cors, {
    origin: new RegExp(`^http://(localhost|[\\d.]+):${APP_PORT}$`),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date'],
  });
  registerTestLogins(server, runtime);
  registerBillingStandIn(server, runtime, billing);

  const expo = startExpo({
    appPort: APP_PORT,
    apiPort: settings.PORT,
    isLoopbackOnly: settings.HOST === '127.0.0.1',
  });
  expo.once('exit', () => process.kill(process.pid, 'SIGTERM'));
  try {
    await printInstructions(runtime);
    await serveUntilSignal(server, runtime);
  } finally {
    expo.kill();
  }
});
