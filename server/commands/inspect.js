import { existsSync } from 'node:fs';
import { OperatorError } from '../core/operatorError.js';
import { connectToRead } from '../db/connect.js';
import { migrationsOf } from '../db/prepare.js';
import { BadRecord } from '../evidence/checks.js';
import { verifyPlant } from '../evidence/verifyPlant.js';

/** Opens a plant's database for reading alone, so that it is safe beside a running server. */
export async function inspect({ url, file }, work) {
  if (!url && !existsSync(file)) throw new OperatorError(`There is no plant at ${file}.`);
  const db = connectToRead({ url, file });
  try {
    if ((await migrationsOf(db)).done.length === 0) throw new OperatorError('This database holds no plant.');
    return await work(db);
  } catch (error) {
    throw error instanceof BadRecord ? new OperatorError(`Not intact. ${error.message}`) : error;
  } finally {
    await db.destroy();
  }
}

const sequelLines = ({ number, events }) =>
  events.length === 0
    ? [`The given event is the last of ${number}.`]
    : [`${number} has later events than the given one:`, ...events.map(({ at, type }) => `  ${at} ${type}`)];

export async function checkDatabase(db, options) {
  const { permits, signatures, head, sequel } = await verifyPlant(db, options);
  return [
    `Intact: ${permits} permits, ${signatures} signatures and ${head.seq} events.`,
    ...(sequel ? sequelLines(sequel) : []),
    `Head of the chain: ${head.hash}`,
  ].join('\n');
}
