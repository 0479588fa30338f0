import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

function launch(args, env) {
  const { DATABASE_URL, SMTP_URL, PUBLIC_URL, MAIL_FROM, ...inherited } = process.env;
  const child = spawn(process.execPath, [CLI, ...args], { env: { ...inherited, ...env } });
  const run = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  return run;
}

/** Runs a command that ends by itself, and gives { code, output }. */
export async function runCommand(args, env) {
  const run = launch(args, env);
  return { code: await run.exited, output: run.output };
}

/** Starts `serve` or `demo` on a free port, and gives { url, output, stop } once it says that it answers. */
export async function startCommand(args, env) {
  const run = launch([...args, '--port', '0'], env);
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const printed = /http:\/\/localhost:\d+/.exec(run.output);
      if (printed) resolve(printed[0]);
    });
    run.exited.then(() => reject(new Error(`The server did not start:\n${run.output}`)));
  });
  return {
    url,
    output: run.output,
    pid: run.child.pid,
    log: () => run.output,
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.exited;
    },
  };
}
