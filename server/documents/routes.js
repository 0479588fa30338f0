import {
  field,
  LIMITS,
  paperSchema,
  qualificationSchema,
  reasonSchema,
  record,
  Refusal,
  REGISTRAR_ROLES,
} from '#rules';
import { isOrganiser, visible, visibleRows } from '../access/visibility.js';
import { staleRefusal } from '../core/tags.js';
import { filter, listQuery, pageOf, whereGiven } from '../db/paging.js';
import { archivedFilter, registryRoutes } from '../http/registry.js';
import {
  addPaper,
  addQualification,
  changeDocument,
  PAPERS,
  QUALIFICATIONS,
  reviewDocuments,
  toReview,
} from './documents.js';
import { renewalsOf } from './expiring.js';
import { titleOf } from './news.js';
import { searchDocuments } from './search.js';

const KEEPERS = [...REGISTRAR_ROLES, 'contractor_supervisor'];

const documentFilters = {
  ...archivedFilter,
  companyId: filter.id('company'),
  status: filter.anyOf('status', ['pending', 'verified', 'returned']),
  validUntilBefore: field.optional(field.date('valid until before')),
  renewed: filter.flag('Renewed'),
  view: field.choice('view', ['review']).optional(),
};

const tickedSchema = record({
  documents: field.list(
    'documents',
    record({ id: field.id('document'), etag: field.text('etag', 100) }),
    LIMITS.page,
  ),
});

const documentsQuery = (db, { table, query }) =>
  query(db)
    .join('companies', 'companies.id', `${table}.companyId`)
    .leftJoin('files', 'files.id', `${table}.fileId`)
    .leftJoin('users as reviewer', 'reviewer.id', `${table}.reviewedById`)
    .select(
      `${table}.*`,
      'holder.name as holderName',
      'companies.name as companyName',
      'files.name as fileName',
      'files.mediaType as fileType',
      'reviewer.name as reviewedByName',
    );

const findDocument = async ({ db, user }, type, id) =>
  visible(user, await documentsQuery(db, type).where(`${type.table}.id`, id).first(), type.noun);

function listDocuments(
  { db, user },
  type,
  { companyId, userId, status, validUntilBefore, renewed, view, archived = false },
) {
  const column = (name) => `${type.table}.${name}`;
  const query = documentsQuery(db, type)
    .modify(visibleRows, user, column('companyId'))
    .modify(whereGiven, {
      [column('companyId')]: companyId,
      [column('userId')]: userId,
      [column('archived')]: archived,
    });
  if (view === 'review') toReview(query, type);
  if (status) query.whereIn(column('status'), status);
  if (validUntilBefore) query.where(column('validUntil'), '<', validUntilBefore);
  if (renewed !== undefined) query[renewed ? 'whereExists' : 'whereNotExists'](renewalsOf(db, type));
  return query;
}

function routesFor(route, core, type, { schema, filters, create, onlyIds }) {
  const path = `/${type.table}`;
  const find = (scope, id) => findDocument(scope, type, id);
  const review = ({ user, params }, reason) =>
    core.write(
      user,
      async (tx) => reviewDocuments(tx, type, [await find(tx, params.id)], reason),
      (tx) => show(tx, params.id),
    );

  async function verifyTicked(tx, ticked) {
    const documents = new Map();
    for (const { id, etag } of ticked) {
      const document = await show(tx, id);
      if (staleRefusal(etag, document) && document.status !== 'verified')
        throw new Refusal('stale', `${titleOf(document)} has changed. Read it again before you verify it.`, {
          current: document,
        });
      documents.set(id, document);
    }
    await reviewDocuments(tx, type, [...documents.values()]);
    return { verified: documents.size };
  }

  const show = registryRoutes(route, core, {
    path,
    noun: `a ${type.noun}`,
    schema,
    keepers: KEEPERS,
    filters: { ...documentFilters, ...filters },
    order: { table: type.table, by: 'validUntil' },
    list: (scope, query) => listDocuments(scope, type, query),
    search: ({ db }, rows, text) => searchDocuments(db, rows, type, text),
    onlyIds,
    find,
    present: (_scope, rows) => rows,
    create,
    judged: ['status', 'holderName'],
    update: (tx, before, changes) => changeDocument(tx, type, before, changes),
  });

  route.post(
    `${path}/:id/verify`,
    { summary: `Verify a submitted ${type.noun}`, roles: REGISTRAR_ROLES },
    (request) => review(request),
  );

  route.post(
    `${path}/verify`,
    {
      summary: `Verify several ${type.table} as they were read, all or none`,
      roles: REGISTRAR_ROLES,
      body: tickedSchema,
    },
    ({ user, body }) => core.write(user, (tx) => verifyTicked(tx, body.documents)),
  );

  route.post(
    `${path}/:id/send-back`,
    { summary: `Send a submitted ${type.noun} back`, roles: REGISTRAR_ROLES, body: reasonSchema },
    (request) => review(request, request.body.reason),
  );
  return show;
}

export default function documentRoutes(route, core) {
  routesFor(route, core, QUALIFICATIONS, {
    schema: qualificationSchema,
    filters: { userId: filter.id('person') },
    create: addQualification,
    onlyIds: ({ db, user }) =>
      !isOrganiser(user) && db('qualifications').where({ userId: user.id }).pluck('id'),
  });
  const showPaper = routesFor(route, core, PAPERS, { schema: paperSchema });

  route.post(
    '/companies/:id/papers',
    { summary: "Add one of a company's papers", roles: KEEPERS, body: paperSchema, status: 201 },
    ({ user, params, body }) =>
      core.write(
        user,
        async (tx) =>
          addPaper(
            tx,
            visible(user, await tx.db('companies').where({ id: params.id }).first(), 'company', 'id'),
            body,
          ),
        showPaper,
      ),
  );

  route.get(
    '/qualification-kinds',
    { summary: "The plant's kinds of qualification", query: listQuery() },
    ({ user, query }) =>
      core.read(user, ({ db }) =>
        pageOf(db('qualificationKinds'), query, { table: 'qualificationKinds', by: 'id' }),
      ),
  );
}
