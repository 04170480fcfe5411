import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

/** Runs the Expo CLI offline in the preview's project directory. */
export function spawnExpo(
  cliArguments: string[],
  stdio: StdioOptions,
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: __dirname,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_NO_WEB_SETUP: '1',
      // Skips the download of the React Native debugger, which a browser preview does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
