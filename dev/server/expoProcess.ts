import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

interface ExpoOptions {
  appPort: number;
  apiPort: number;
  isLoopbackOnly: boolean;
}

/** Runs Expo in dev/, which selects dev/index.ts as the app's entry point. */
export function startExpo({ appPort, apiPort, isLoopbackOnly }: ExpoOptions): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(appPort), isLoopbackOnly ? '--localhost' : '--lan'],
    {
      cwd: fileURLToPath(new URL('..', import.meta.url)),
      // Without stdin, Expo leaves the terminal out of raw mode, so Ctrl-C reaches both processes.
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    },
  );
}
