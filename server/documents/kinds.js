import { nameKey } from '#rules';

/**
 * The plant's spelling of each kind of qualification. A name that it hasn't seen becomes a new kind, unless a
 * contractor typed it: every company reads the list.
 */
export async function kindsNamed({ db, user }, names) {
  const spelled = [];
  for (const name of names) {
    const id = nameKey(name);
    const known = await db('qualificationKinds').where({ id }).first();
    if (!known && !user?.external) await db('qualificationKinds').insert({ id, name });
    spelled.push(known?.name ?? name);
  }
  return spelled;
}
