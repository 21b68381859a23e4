import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ADMIN_BUNDLE_PATH = fileURLToPath(new URL('../../server/dist/admin.js', import.meta.url));
const SERVER_BUNDLE_PATH = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** Runs `npm run admin` and resolves to its output. Rejects, with `stderr`, on a non-zero exit code. */
export async function runAdminCommand(environment, ...commandArguments) {
  const env = { ...process.env, ...environment.variables };
  return (await promisify(execFile)(process.execPath, [ADMIN_BUNDLE_PATH, ...commandArguments], { env }))
    .stdout;
}

/** Runs the built server, as `npm start` does, and resolves once it listens. */
export async function startProductionServer(environment, variables = {}) {
  const child = spawn(process.execPath, [SERVER_BUNDLE_PATH], {
    env: { ...process.env, ...environment.variables, ...variables },
  });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const match = /listening at (https?:\/\/[^"]+)/.exec(chunk);
      if (match) resolve(match[1]);
    });
    void exited.then(([exitCode]) => reject(Object.assign(new Error(output), { exitCode })));
  });
  return {
    url,
    pid: child.pid,
    inbox: environment.inbox,
    getOutput: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
