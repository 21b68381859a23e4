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
  // A connection that was busy at close() would otherwise stay open for the whole keep-alive timeout.
  const idleConnectionTimer = setInterval(() => server.server.closeIdleConnections(), 100);
  await Promise.all([server.close(), stopScheduler()]);
  clearInterval(idleConnectionTimer);
  await runtime.close();
}
