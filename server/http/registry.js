import { z } from 'zod';
import { changesTo } from '#rules';
import { taggedBy } from '../core/tags.js';
import { filter, listQuery, pageOf, presentPage } from '../db/paging.js';
import { narrowBySearch } from '../db/search.js';

/**
 * The four routes of a kind of record that the plant keeps: list, show, create and change. It returns
 * `show(scope, id)`, for the answers of its other routes.
 *
 * A registry has `list(scope, filters)` for a query of the rows that the user may see, ordered by `order`;
 * `find(scope, id)` for one such row; `present(scope, rows)`; and `create(tx, fields)` and
 * `update(tx, row, changes)`. `detail(scope, record)` may add to a record that is shown alone, and
 * `search(scope, rows, text)` replaces the search of its `searchText`. `onlyIds(scope)` may limit a user to some records.
 * A record's tag follows the fields of its schema and those named in `judged`. `stopsWork(changes)` tells which changes
 * ignore it.
 */
export function registryRoutes(route, core, registry) {
  const { path, noun, schema, keepers, filters, order, list, find, create, update, judged = [] } = registry;
  const { search = ({ db }, rows, text) => narrowBySearch(db, rows, order.table, text) } = registry;

  const taggedFields = [...Object.keys(schema.shape), ...judged];
  const present = async (scope, rows) =>
    (await registry.present(scope, rows)).map((record) => taggedBy(record, taggedFields));

  async function listPage(scope, query) {
    const rows = list(scope, query);
    const ids = await registry.onlyIds?.(scope);
    if (ids) rows.whereIn(`${order.table}.id`, ids);
    await search(scope, rows, query.q);
    return presentPage(await pageOf(rows, query, order), (page) => present(scope, page));
  }

  async function show(scope, id) {
    const [record] = await present(scope, [await find(scope, id)]);
    return { ...record, ...(await registry.detail?.(scope, record)) };
  }

  route.get(
    path,
    {
      summary: `List ${path.slice(1).replace('-', ' ')}`,
      query: listQuery({ q: filter.search, ...filters }),
    },
    ({ user, query }) => core.read(user, (scope) => listPage(scope, query)),
  );

  route.record(`${path}/:id`, { summary: `Show ${noun}` }, async (scope, id) => {
    const ids = await registry.onlyIds?.(scope);
    // A record that is out of bounds is answered like one that doesn't exist.
    return show(scope, !ids || ids.includes(id) ? id : '');
  });

  if (create) {
    route.post(
      path,
      { summary: `Add ${noun}`, roles: registry.creators ?? keepers, body: schema, status: 201 },
      ({ user, body }) => core.write(user, (tx) => create(tx, body), show),
    );
  }

  route.patch(
    `${path}/:id`,
    { summary: `Change ${noun}`, roles: keepers, body: changesTo(schema), ignoresTag: registry.stopsWork },
    ({ user, params, body }) =>
      core.write(
        user,
        async (tx) => update(tx, await find(tx, params.id), body),
        (tx) => show(tx, params.id),
      ),
  );
  return show;
}

const ARCHIVED = 'Archived must be true, false or any.';

/** Lists leave out archived records, unless they are asked for. With `any` the filter is null, and both kinds come. */
export const archivedFilter = {
  archived: z.union([z.literal('any').transform(() => null), z.stringbool()], ARCHIVED).optional(),
};

/** The same filter for records that are retired by clearing `active`. */
export const activeUnless = (archived) => (archived === null ? null : !archived);
