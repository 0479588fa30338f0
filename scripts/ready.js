// Installs and builds whatever is missing or stale. It runs on a fresh clone, so it may use only Node itself.
//   node scripts/ready.js [--web]
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, npm, ROOT } from './run.js';

const WEB_SOURCES = [
  'package-lock.json',
  'rules',
  'app/src',
  'app/public',
  'app/App.js',
  'app/index.js',
  'app/app.json',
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
  console.log(`\n${progress}\n`);
  work();
  writeFileSync(stamp, current);
}

// The database driver is compiled for one version of Node.
const dependencies = `${fingerprint(['package-lock.json'])} ${process.versions.modules}`;

// npm's own "prepare" step comes here straight after installing.
if (process.env.npm_lifecycle_event === 'prepare')
  writeFileSync(join(ROOT, 'node_modules/.installed'), dependencies);

whenStale(
  'node_modules/.installed',
  dependencies,
  'Installing dependencies. This takes a few minutes, once.',
  () => npm(['ci', '--include=dev', '--loglevel=error'], { WORK_PERMIT_INSTALL_ONLY: '1' }),
);

if (process.argv.includes('--web') && !process.env.WORK_PERMIT_INSTALL_ONLY) {
  whenStale(
    'app/dist/.built',
    fingerprint(WEB_SOURCES),
    'Building the browser app. This takes about a minute.',
    () => expo(['export', '--platform', 'web']),
  );
}
