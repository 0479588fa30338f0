import { existsSync } from 'node:fs';
import { OperatorError } from '../core/operatorError.js';
import { copyDatabase } from '../db/copy.js';
import { chosenDatabase, databaseFileIn, databasePathIn } from './dataFolder.js';
import { checkDatabase, inspect } from './inspect.js';

export async function backup(file, _options, command) {
  const database = chosenDatabase(command);
  if (database.url) throw new OperatorError('This plant is on PostgreSQL. Back it up with pg_dump.');
  if (existsSync(file)) throw new OperatorError(`${file} exists already. A backup never overwrites a file.`);
  await inspect(database, (db) => copyDatabase(db, file));
  console.log(`Backed up to ${file}`);
  console.log(await inspect({ file }, checkDatabase));
}

export async function restore(file, { data, unverified }) {
  // SQLite would replay a write-ahead log that was left behind onto the restored file.
  if (['', '-wal'].some((suffix) => existsSync(databasePathIn(data) + suffix))) {
    throw new OperatorError(`${data} holds a plant already. Restore into another folder.`);
  }
  await inspect({ file }, async (db) => {
    if (!unverified) console.log(await checkDatabase(db));
    await copyDatabase(db, databaseFileIn(data));
  });
  console.log(`Restored to ${data}`);
}
