import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';
import { overHttp } from './client.js';
import { runCommand, startCommand } from './command.js';
import { temporaryFolder } from './database.js';
import { SET_UP } from './openPlant.js';
import { Person } from './person.js';
import { Plant } from './plant.js';

const PATIENCE_MS = 60_000;

/** A folder that goes when the test `t` ends. */
export function folderFor(t) {
  const folder = temporaryFolder();
  t.after(folder.remove);
  return folder.path;
}

/** Asks until the answer is truthy, and returns it. */
export async function eventually(ask) {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await delay(50)) {
    const answer = await ask();
    if (answer) return answer;
  }
  assert.fail(`This never came true: ${ask}`);
}

/** Runs a command that must succeed, and returns what it printed. */
export async function succeeds(args, env) {
  const { code, output } = await runCommand(args, env);
  assert.equal(code, 0, output);
  return output;
}

/** Runs a command that must fail in one line. */
export async function fails(args, saying, env) {
  const { code, output } = await runCommand(args, env);
  assert.equal(code, 1, output);
  assert.match(output, saying);
  assert.match(output, /^.+\.\n$/);
  return output;
}

/** A real plant under `serve`. Its people follow it to whichever process is its `server` now. */
export class ServedPlant extends Plant {
  #servers = [];

  constructor(t, { data, env }) {
    super((request) => overHttp(this.server.url)(request));
    t.after(() => Promise.all(this.#servers.map((server) => server.stop('SIGKILL'))));
    this.data = data ?? folderFor(t);
    this.env = env;
  }

  async start() {
    this.server = await startCommand(['serve', '--data', this.data], this.env);
    this.#servers.push(this.server);
    return this.server;
  }

  async setUp() {
    const [, token] = await eventually(() => /token=([\w-]+)/.exec(this.server.log()));
    this.admin = new Person(this, await this.anyone.post('/setup', { ...SET_UP, token }));
    return this;
  }

  async firstSignIn({ id, email }) {
    const { code } = await this.admin.post(`/users/${id}/invitation`);
    return this.signIn(email, { code });
  }
}

/** A running, furnished plant. */
export async function servePlant(t, options = {}) {
  const plant = new ServedPlant(t, options);
  await plant.start();
  await plant.setUp();
  return plant.furnish();
}
