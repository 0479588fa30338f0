import { setImmediate as nextTurn } from 'node:timers/promises';
import { z } from 'zod';
import { field, LIMITS, Refusal } from '#rules';
import { encodeValue } from './columns.js';

const LIMIT_RANGE = `Limit must be a whole number from 1 to ${LIMITS.page}.`;

/** The query string of a list, with its own filters. */
export const listQuery = (filters = {}) =>
  z.object({
    limit: z.coerce
      .number(LIMIT_RANGE)
      .int(LIMIT_RANGE)
      .min(1, LIMIT_RANGE)
      .max(LIMITS.page, LIMIT_RANGE)
      .default(50),
    after: field.optional(field.text('after', 4000)),
    ...filters,
  });

export const filter = {
  id: (label) => field.optional(field.id(label)),
  search: field.optional(field.text('search')),
  flag: (label) => z.stringbool(`${label} must be true or false.`).optional(),
  /** One value or several, with commas between them. */
  anyOf: (label, values) =>
    field.optional(
      field
        .text(label)
        .transform((text) => text.split(','))
        .pipe(z.array(field.choice(label, values))),
    ),
};

const cursorSchema = z.tuple([field.verbatim('cursor', 2000), field.id('cursor')]);

function readCursor(after) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(after, 'base64url').toString()));
  } catch {
    throw Refusal.ofField('malformed', 'after', 'After must be the "next" value of an earlier page.');
  }
}

/** One page in the order of a text column. It seeks rather than skips, so late pages cost no more than the first. */
export async function pageOf(query, { limit, after }, { table, by, direction = 'asc' }) {
  const columns = [`${table}.${by}`, `${table}.id`];
  if (after) {
    query.whereRaw(`(??, ??) ${direction === 'asc' ? '>' : '<'} (?, ?)`, [...columns, ...readCursor(after)]);
  }
  const rows = await query.orderBy(columns.map((column) => ({ column, order: direction }))).limit(limit + 1);
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  const next =
    rows.length > limit
      ? Buffer.from(JSON.stringify([encodeValue(by, last[by]), last.id])).toString('base64url')
      : null;
  return { items, next };
}

/** All of a query's rows in the order of a unique column, a page at a time. Others get their turn in between. */
export async function* pagesOf(query, column, size = 500) {
  const field = column.split('.').at(-1);
  for (let after; ; await nextTurn()) {
    const page = query.clone().orderBy(column).limit(size);
    const rows = await (after === undefined ? page : page.where(column, '>', after));
    if (rows.length === 0) return;
    yield rows;
    after = rows.at(-1)[field];
  }
}

export const presentPage = async (page, present) => ({ ...page, items: await present(page.items) });

/** Applies those of the filters that were given. */
export function whereGiven(query, filters) {
  for (const [column, value] of Object.entries(filters)) if (value != null) query.where(column, value);
}
