import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { folderFor } from './servedPlant.js';

/** The file of a plant as the first release left it, in a data folder of its own. */
export function releasedDatabase(t) {
  const file = join(folderFor(t), 'plant.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(new URL('../fixtures/0.1.0.sqlite.gz', import.meta.url))));
  return file;
}
