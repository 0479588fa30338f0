import { openCore } from '../core/open.js';
import { offerSetUp } from '../plant/setUp.js';
import { databaseFileIn } from './dataFolder.js';
import { readEnvironment } from './environment.js';
import { listen } from './listen.js';

export async function serve({ data, ...address }) {
  const { databaseUrl: url, trustProxy, ...settings } = readEnvironment();
  const core = await openCore({ ...settings, database: url ? { url } : { file: databaseFileIn(data) } });

  // The port comes first, so that a second start by mistake doesn't replace the first one's set-up link.
  const local = `http://localhost:${await listen(core, { ...address, trustProxy })}`;
  const token = await offerSetUp(core);
  const setUp =
    token &&
    `\nSet up your plant with this one-time link:\n${new URL(`/app/setup?token=${token}`, core.publicUrl ?? local)}`;
  console.log(`Work Permit is running at ${local}${setUp ?? ''}`);
}
