import { existsSync } from 'node:fs';
import { OperatorError } from '../core/operatorError.js';
import { copyDatabase } from '../db/copy.js';
import { chosenDatabase } from './dataFolder.js';
import { checkDatabase, inspect } from './inspect.js';

export async function backup(file, _options, command) {
  const database = chosenDatabase(command);
  if (database.url) throw new OperatorError('This plant is on PostgreSQL. Back it up with pg_dump.');
  if (existsSync(file)) throw new OperatorError(`${file} exists already. A backup never overwrites a file.`);
  await inspect(database, (db) => copyDatabase(db, file));
  console.log(`Backed up to ${file}`);
  console.log(await inspect({ file }, checkDatabase));
}
