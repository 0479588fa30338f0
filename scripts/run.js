import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs npm in view of the user, and stops this script if it fails. */
export function npm(args, env = {}, cwd = ROOT) {
  // On Windows npm is a batch file, which only a shell can start.
  const shell = process.platform === 'win32';
  const { status } = spawnSync('npm', args, {
    cwd,
    shell,
    // Progress stays off standard output, which `npm pack --json` needs for itself.
    stdio: ['inherit', process.stderr, process.stderr],
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Expo's command line, kept from calling its makers. */
export const expo = (args) =>
  npm(
    ['exec', '--no', '--', 'expo', ...args],
    { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    join(ROOT, 'app'),
  );
