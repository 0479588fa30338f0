import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { readEnvironment } from './environment.js';

export const databasePathIn = (folder) => join(folder, 'plant.sqlite');

/** The embedded database's file in a data folder, which is made for its owner alone if it is new. */
export function databaseFileIn(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return databasePathIn(folder);
}

/** The database that a command is to look at. A folder that was named outright wins over DATABASE_URL. */
export function chosenDatabase(command) {
  const url = command.getOptionValueSource('data') === 'default' && readEnvironment().databaseUrl;
  return url ? { url } : { file: databasePathIn(command.opts().data) };
}
