import axios from 'axios';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the real server on an empty plant in memory, unless `options` name a folder. */
export default async function startServer(...options) {
  const child = spawn(
    process.execPath,
    [path.resolve('../server/cli.js'), 'demo', '--empty', '--port', '0', ...options],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const port = await new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const found = output.match(/http:\/\/localhost:(\d+)\D/);
      if (found) resolve(Number(found[1]));
    });
    child.on('exit', () => reject(new Error(`The server stopped before it answered:\n${output}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    setClock: (now) => axios.post(`${url}/stand-in/clock`, { now: new Date(now).toISOString() }),
    async stop() {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
  };
}
