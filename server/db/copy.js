import { open, rename, rm } from 'node:fs/promises';

/** Copies an SQLite database as it stands at one instant. The file appears only once it is whole and on disk. */
export async function copyDatabase(db, file) {
  const unfinished = `${file}.unfinished`;
  const handle = await open(unfinished, 'w', 0o600);
  try {
    await db.raw('vacuum into ?', [unfinished]);
    await handle.sync();
    await rename(unfinished, file);
  } finally {
    await handle.close();
    await rm(unfinished, { force: true });
  }
}
