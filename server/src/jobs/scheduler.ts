import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@kaurimi/core/rules/duration';

import { createContext } from '../context/transaction';
import { features } from '../features/index';
import type { Runtime } from '../runtime';

const JOB_INTERVAL_MS = MINUTE_MS;

/** Runs every job once, in feature order, and returns the names of those that failed. */
export async function runDueJobs(runtime: Runtime): Promise<string[]> {
  const failedJobNames: string[] = [];
  for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
    try {
      await job.run(createContext(runtime), runtime);
    } catch (error) {
      runtime.log.error({ err: error, job: job.name }, 'Scheduled job failed');
      failedJobNames.push(job.name);
    }
  }
  return failedJobNames;
}

/** Runs the jobs now and then once a minute. The returned function waits for the current run and stops. */
export function startScheduler(runtime: Runtime): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      await runDueJobs(runtime);
      // sleep() rejects only on abort, which the loop condition handles.
      await sleep(JOB_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const running = runUntilAborted();
  return () => {
    controller.abort();
    return running;
  };
}
