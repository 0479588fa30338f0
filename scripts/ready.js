// Installs and builds whatever is missing or stale. It runs on a fresh clone, so it may use only Node itself.
//   node scripts/ready.js [--web]
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, npm, ROOT } from './run.js';

const INSTALLED = 'node_modules/.installed';
const WEB_SOURCES = [
  'package-lock.json',
  'rules',
  'app/src',
  'app/public',
  'app/App.js',
  'app/index.js',
  'app/app.json',
  'app/babel.config.js',
  'app/metro.config.js',
];

function fingerprint(paths) {
  const hash = createHash('sha256');
  const add = (path) => {
    if (statSync(path).isDirectory()) readdirSync(path).forEach((name) => add(join(path, name)));
    else hash.update(path).update(readFileSync(path));
  };
  paths
    .map((path) => join(ROOT, path))
    .filter(existsSync)
    .forEach(add);
  return hash.digest('hex');
}

function whenStale(stampPath, current, progress, work) {
  const stamp = join(ROOT, stampPath);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  console.error(`\n${progress}\n`);
  work();
  writeFileSync(stamp, current);
}

// The database driver is compiled for one version of Node.
const dependencies = `${fingerprint(['package-lock.json'])} ${process.versions.modules}`;

// npm runs "prepare" before it packs, when nothing may be installed yet, and also straight after it installs.
const { npm_lifecycle_event: event, npm_command: command, NODE_ENV } = process.env;
const hasJustInstalled = event === 'prepare' && !['pack', 'publish', 'run', 'run-script'].includes(command);

if (!hasJustInstalled) {
  whenStale(INSTALLED, dependencies, 'Installing dependencies. This takes a few minutes, once.', () =>
    npm(['ci', '--include=dev', '--loglevel=error', '--no-audit', '--no-fund'], {
      WORK_PERMIT_INSTALL_ONLY: '1',
    }),
  );
} else if (NODE_ENV !== 'production') {
  writeFileSync(join(ROOT, INSTALLED), dependencies);
}

if (process.argv.includes('--web') && !process.env.WORK_PERMIT_INSTALL_ONLY) {
  whenStale(
    'app/dist/.built',
    fingerprint(WEB_SOURCES),
    'Building the browser app. This takes about a minute.',
    () => expo(['export', '--platform', 'web']),
  );
}
