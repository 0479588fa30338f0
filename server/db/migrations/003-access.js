export async function up(db) {
  await db.raw('alter table ?? add column ?? text', ['users', 'cutOffAt']);
  await db.raw('alter table ?? add column ?? boolean not null default false', ['areas', 'archived']);
}

export { down } from './001-plant.js';
