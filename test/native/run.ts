import {spawnSync} from 'node:child_process';
import {resolve} from 'node:path';

export type Platform = 'android' | 'ios';

export const OUTPUT = resolve('build/native');

/** Gives a command's output, which is shown only if the command fails. */
export function run(command: string, args: string[]): string {
  const {status, stdout, stderr, error} = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
  if (status !== 0) {
    throw (
      error ?? new Error(`${command} ${args.join(' ')}\n${stdout}${stderr}`)
    );
  }
  return stdout;
}

export function runTool(name: string, args: string[]): string {
  return run(resolve('node_modules/.bin', name), args);
}
