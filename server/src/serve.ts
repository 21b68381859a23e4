import type { FastifyInstance } from 'fastify';

import { startScheduler } from './jobs/scheduler';
import type { Runtime } from './runtime';
import { StartupError } from './startup';

/** Listens and runs the scheduled jobs until SIGINT or SIGTERM, then finishes the work in flight. */
export async function serveUntilSignal(server: FastifyInstance, runtime: Runtime): Promise<void> {
  const { HOST: host, PORT: port } = runtime.settings;
  const signalReceived = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.listen({ host, port }).catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST=${host} PORT=${port}: ${error.message}`);
  });
  const stopScheduler = startScheduler(runtime);
  await signalReceived;
  await Promise.all([server.close(), stopScheduler()]);
  await runtime.close();
}
