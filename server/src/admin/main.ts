import { migrateDatabase } from '../db/migrate';
import { features } from '../features/index';
import type { AdminCommand } from '../features/types';
import { runDueJobs } from '../jobs/scheduler';
import { createRuntime } from '../runtime';
import { createProductionServices } from '../services/productionServices';
import { parseSettings } from '../settings';
import { runEntryPoint, StartupError } from '../startup';

const runJobsCommand: AdminCommand = {
  name: 'run-jobs',
  usage: 'run-jobs',
  async run(runtime) {
    const failedJobNames = await runDueJobs(runtime);
    if (failedJobNames.length > 0) throw new StartupError(`Failed jobs: ${failedJobNames.join(', ')}`);
    return 'All due jobs ran.';
  },
};

const commands = [runJobsCommand, ...features.flatMap((feature) => feature.adminCommands ?? [])];

await runEntryPoint(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const command = commands.find(({ name }) => name === commandName);
  if (!command) {
    throw new StartupError(
      ['Usage:', ...commands.map(({ usage }) => `  npm run admin -- ${usage}`)].join('\n'),
    );
  }
  const settings = parseSettings(process.env);
  const runtime = createRuntime(settings, createProductionServices(settings));
  try {
    await migrateDatabase(settings.DATABASE_URL);
    console.log(await command.run(runtime, commandArguments));
  } finally {
    await runtime.close();
  }
});
