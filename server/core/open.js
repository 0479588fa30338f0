import { startSweep } from '../alerts/sweep.js';
import { createMirror } from '../board/mirror.js';
import { connect, isPostgres } from '../db/connect.js';
import { prepareDatabase } from '../db/prepare.js';
import { createMailer } from '../mail/mailer.js';
import { startPostman } from '../mail/postman.js';
import { createClock } from './clock.js';
import { createTransactions } from './transactions.js';

/** Opens a plant: its database, its clock, its live mirror and the sweep that raises alerts. */
export async function openCore({
  database = {},
  standIn = false,
  clock = createClock(),
  log = console,
  ...options
}) {
  const db = connect(database);
  const plant = await prepareDatabase(db, { standIn, now: clock.now() }).catch(async (error) => {
    await db.destroy();
    throw error;
  });

  const mailer = createMailer({ ...options, log });
  const { read, write } = createTransactions({
    db,
    clock,
    sendsMail: Boolean(mailer),
    onCommit: (sites) => mirror.noteCommit(sites),
  });
  const mirror = createMirror({ read, hasOtherWriters: isPostgres(db) });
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
  const postman = mailer && startPostman(core);

  return {
    ...core,
    sweep: sweep.run,
    sendMail: postman?.run,
    async close() {
      await Promise.all([sweep.stop(), postman?.stop()]);
      mailer?.close();
      await db.destroy();
    },
  };
}
