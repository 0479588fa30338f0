import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { buildApp } from '../../app.js';
import { openCore } from '../../core/open.js';
import { offerSetUp } from '../../plant/setUp.js';
import { populate } from '../../standIn/populate.js';
import { inProcess } from './client.js';
import { freshDatabase } from './database.js';
import { Person } from './person.js';
import { Plant } from './plant.js';

const webDir = fileURLToPath(new URL('web', import.meta.url));

/** A Monday, at 10:00 in Warsaw. */
export const START = '2027-06-14T08:00:00.000Z';

export const SET_UP = {
  plantName: 'Example Chemicals',
  timeZone: 'Europe/Warsaw',
  name: 'Ada Example',
  email: 'admin@example.com',
  password: 'correct horse battery',
  browserSigning: true,
};

/** A server in this process, on a clock that stands still until a test moves it. */
class LocalPlant extends Plant {
  #time = Date.parse(START);
  #options;
  #faults = [];

  constructor(options) {
    super(inProcess(() => this.app));
    this.#options = options;
    this.database = options.database;
  }

  now = () => this.#time;

  async start() {
    this.core = await openCore({
      ...this.#options,
      clock: { now: this.now, set: (time) => (this.#time = time) },
      log: { error: (fault) => this.#faults.push(fault) },
    });
    this.app = await buildApp(this.core, { webDir });
    await this.core.sweep();
  }

  /** What the server has logged in the background, for a test that expects it. */
  takeFaults() {
    return this.#faults.splice(0);
  }

  async stop() {
    await this.app.close();
    assert.deepEqual(this.#faults, [], 'The server failed at something in the background.');
  }

  /** Needs a `lasting` database. */
  async restart({ downFor = 0 } = {}) {
    await this.stop();
    this.#time += downFor;
    await this.start();
  }

  async setClock(instant) {
    this.#time = new Date(instant).getTime();
    await this.core.sweep();
  }

  /** A table's rows, for the little that no route shows. */
  rowsOf(table) {
    return this.core.read(null, ({ db }) => db(table));
  }

  async firstSignIn({ id, email }) {
    if (this.core.standIn) return this.signIn(email);
    const { code } = await this.admin.post(`/users/${id}/invitation`);
    return this.signIn(email, { code });
  }

  async setUp(fields) {
    const token = await offerSetUp(this.core);
    this.admin = new Person(this, await this.anyone.post('/setup', { ...SET_UP, token, ...fields }));
    return this;
  }
}

/** A real plant that nobody has set up yet. It closes when the test `t` ends. `fill(database)` comes before its start. */
export async function openNewPlant(t, { lasting, fill, ...options } = {}) {
  const database = await freshDatabase({ lasting });
  await fill?.(database);
  const plant = new LocalPlant({ ...options, database });
  t.after(() => plant.stop().finally(database.drop));
  await plant.start();
  return plant;
}

/** A real plant with only its administrator. Its options include `smtpUrl` and `publicUrl`. */
export const openRealPlant = async (t, options) => (await openNewPlant(t, options)).setUp();

/** The stand-in with only its administrator. */
export async function openEmptyPlant(t, options) {
  const plant = await openNewPlant(t, { ...options, standIn: true });
  await populate(plant.core, { empty: true });
  plant.admin = await plant.signIn(SET_UP.email);
  return plant;
}

/** The stand-in with an `issuer`, `authority`, `safety`, `performer`, `location` and `type`. */
export const openPlant = async (t, options) => (await openEmptyPlant(t, options)).furnish();
