import { createClock } from '../core/clock.js';
import { createTransactions } from '../core/transactions.js';
import { connect } from '../db/connect.js';

/** Opens a plant's database without a server. `work` gets its `read` and `write`, and the connection. */
export async function alter(database, work) {
  const db = connect(database);
  try {
    return await work(createTransactions({ db, clock: createClock(), onCommit() {} }), db);
  } finally {
    await db.destroy();
  }
}
