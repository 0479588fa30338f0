// Starts the demo for the whole local network, and Expo for a phone on it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expo, ROOT } from './run.js';

const demo = spawn(
  process.execPath,
  [join(ROOT, 'server/cli.js'), 'demo', '--host', process.env.DEMO_HOST ?? '0.0.0.0'],
  {
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);
process.on('exit', () => demo.kill());
demo.on('exit', (status) => process.exit(status));

const [greeting] = await once(demo.stdout, 'data');
console.log(`${greeting}Anyone on this network can reach the demo. Scan the QR code below with the phone.\n`);
expo(['start', '--go', ...process.argv.slice(2)]);
