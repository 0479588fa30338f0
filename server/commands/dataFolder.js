import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

export const databasePathIn = (folder) => join(folder, 'plant.sqlite');

/** The embedded database's file in a data folder, which is made for its owner alone if it is new. */
export function databaseFileIn(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return databasePathIn(folder);
}
