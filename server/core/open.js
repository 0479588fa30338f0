import { randomBytes, randomUUID } from 'node:crypto';
import { toIso } from '#rules';
import { startSweep } from '../alerts/sweep.js';
import { createMirror } from '../board/mirror.js';
import { connect, isPostgres } from '../db/connect.js';
import { insertRecord } from '../db/rows.js';
import { createClock } from './clock.js';
import { createMailer } from './mailer.js';
import { createTransactions } from './transactions.js';

/** A fault that the operator can mend, to be told in a sentence rather than a stack trace. */
export class StartUpError extends Error {}

async function prepareDatabase(db, { standIn, clock }) {
  await db.migrate.latest();
  const plant =
    (await db('plant').first()) ??
    (await insertRecord(db, 'plant', {
      id: randomUUID(),
      generation: randomBytes(4).toString('hex'),
      name: 'New plant',
      timeZone: 'UTC',
      settings: {},
      standIn,
      createdAt: toIso(clock.now()),
    }));
  if (plant.standIn === standIn) return plant;
  throw new StartUpError(
    plant.standIn
      ? 'This database belongs to the demo, where anyone can sign in. A real plant needs one of its own.'
      : 'This database belongs to a real plant. The demo will not open it.',
  );
}

/** Opens a plant: its database, its clock, its live mirror and the sweep that raises alerts. */
export async function openCore({
  database = {},
  standIn = false,
  clock = createClock(),
  log = console,
  ...options
}) {
  const db = connect(database);
  const plant = await prepareDatabase(db, { standIn, clock }).catch(async (error) => {
    await db.destroy();
    throw error;
  });

  const { read, write } = createTransactions({ db, clock, onCommit: (sites) => mirror.noteCommit(sites) });
  const mirror = createMirror({ read, hasOtherWriters: isPostgres(db) });
  const mailer = createMailer({ ...options, log });
  const core = {
    plantId: plant.id,
    standIn,
    publicUrl: options.publicUrl,
    clock,
    log,
    mailer,
    mirror,
    read,
    write,
  };
  const sweep = startSweep(core);

  return {
    ...core,
    sweep: sweep.run,
    async close() {
      await sweep.stop();
      mailer?.close();
      await db.destroy();
    },
  };
}
