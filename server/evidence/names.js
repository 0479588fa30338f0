import { groupBy, rowsWhereIn } from '../db/rows.js';

// The chain holds every rename of a person, company or location, so it knows what each was called at any event.

/** Gives the renames of each of these, oldest first, as { seq, from, to }. */
export async function renamesOf(db, ids) {
  const changes = db('events').where('type', 'like', '%.changed').select('subjectId', 'seq', 'data');
  const renames = (await rowsWhereIn(changes, 'subjectId', ids))
    .filter(({ data }) => data.changes?.name)
    .map(({ subjectId, seq, data }) => ({ subjectId, seq, ...data.changes.name }));
  return groupBy(
    renames.sort((a, b) => a.seq - b.seq),
    'subjectId',
  );
}

/** The name that somebody had at the event `seq`, given their renames and their present name. */
export const nameAt = (seq, renames, present) => renames.find((rename) => rename.seq > seq)?.from ?? present;

/**
 * Puts the names of their day into records that were read with today's. `fields` has, for each field with a name, the
 * field with its id, and the type of the event that dates it unless that is the record's first.
 */
export async function withNamesOfTheDay(db, records, fields) {
  const idsIn = (record) => Object.values(fields).map(([idField]) => record[idField]);
  const renames = await renamesOf(db, records.flatMap(idsIn));
  const outdated = records.filter((record) => idsIn(record).some((id) => renames(id).length > 0));
  const eventsOf = groupBy(
    await rowsWhereIn(
      db('events').select('subjectId', 'seq', 'type').orderBy('seq'),
      'subjectId',
      outdated.map(({ id }) => id),
    ),
    'subjectId',
  );

  return records.map((record) => {
    const events = eventsOf(record.id);
    if (events.length === 0) return record;
    const names = Object.entries(fields).map(([field, [idField, datedBy]]) => {
      const { seq } = events.findLast(({ type }) => type === datedBy) ?? events[0];
      return [field, nameAt(seq, renames(record[idField]), record[field])];
    });
    return { ...record, ...Object.fromEntries(names) };
  });
}
