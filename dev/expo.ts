import {spawn, type ChildProcess} from 'node:child_process';

/** Runs Expo's bundler with no account, network or telemetry. */
export function runExpo(
  args: string[],
  env: NodeJS.Dict<string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
      ...env,
    },
  });
}
