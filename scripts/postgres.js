import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const outputOf = (program, args, options) =>
  execFileSync(program, args, { encoding: 'utf8', ...options }).trim();

/** The path of one of PostgreSQL's programs. Debian keeps most of them off the PATH. */
export function postgresProgram(name) {
  try {
    return join(outputOf('pg_config', ['--bindir']), name);
  } catch {
    console.error('This needs PostgreSQL, with pg_config on the PATH. On Debian: apt-get install postgresql');
    process.exit(1);
  }
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
const ownerFor = (uid) =>
  uid === 0 && {
    uid: Number(outputOf('id', ['-u', 'nobody'])),
    gid: Number(outputOf('id', ['-g', 'nobody'])),
  };

/**
 * A PostgreSQL of its own on loopback, as { url, crash, start, remove }. It is removed at the latest when this
 * process ends. `settings` are those of postgresql.conf.
 */
export async function startCluster(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'work-permit-postgres-'));
  const owner = ownerFor(process.getuid?.());
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (name, ...args) =>
    outputOf(postgresProgram(name), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  run(
    'initdb',
    '-U',
    'postgres',
    '--pwfile=password',
    '-A',
    'scram-sha-256',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  for (const [name, value] of Object.entries(all))
    appendFileSync(join(folder, 'data/postgresql.conf'), `${name} = '${value}'\n`);

  let isRunning = false;
  function start() {
    run('pg_ctl', 'start', '--log=log');
    isRunning = true;
  }
  function crash() {
    if (isRunning) run('pg_ctl', 'stop', '--mode=immediate');
    isRunning = false;
  }
  function remove() {
    crash();
    rmSync(folder, { recursive: true, force: true });
  }

  process.once('exit', remove);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  start();
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, crash, start, remove };
}
