import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import type { Runtime } from '../runtime';

export interface AdminCommand {
  name: string;
  usage: string;
  /** Returns the text to print. Throws `StartupError` to exit with status 1. */
  run(runtime: Runtime, commandArguments: string[]): Promise<string>;
}

export interface Feature {
  routes: Route[];
  jobs?: Job[];
  adminCommands?: AdminCommand[];
}
