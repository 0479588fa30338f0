export async function up(db) {
  await db.raw('alter table ?? add column ?? text', ['receipts', 'expiresAt']);
  await db.raw('create index ?? on ?? (??)', ['receipts_expiresat_index', 'receipts', 'expiresAt']);
}

export { down } from './001-plant.js';
