import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the real server on an empty plant in memory. */
export default async function startServer() {
  const child = spawn(
    process.execPath,
    [path.resolve('../server/cli.js'), 'demo', '--empty', '--port', '0'],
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
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill('SIGKILL');
      await once(child, 'exit');
    },
  };
}
