import { randomUUID } from 'node:crypto';
import { enforce, hasRole, Refusal, REGISTRAR_ROLES, toIso } from '#rules';
import { visibleRows } from '../access/visibility.js';
import { companyFamily } from '../companies/standing.js';
import { differences } from '../core/audit.js';
import { referenced } from '../core/references.js';
import { columnOf, insertRows, updateRecord } from '../db/rows.js';
import { attachFiles } from '../files/files.js';
import { touchPermits, touchPermitsOfPeople } from '../permits/load.js';
import { kindsNamed } from './kinds.js';
import { tellKeepers, titleOf } from './news.js';

// A document is a person's qualification or a company's paper. The two are recorded and reviewed alike.

export const QUALIFICATIONS = {
  table: 'qualifications',
  noun: 'qualification',
  holderTable: 'users',
  holderKey: 'userId',
  query: (db) => db('qualifications').join('users as holder', 'holder.id', 'qualifications.userId'),
  touch: (tx, { userId }) => touchPermitsOfPeople(tx, [userId]),
};

export const PAPERS = {
  table: 'papers',
  noun: 'paper',
  holderTable: 'companies',
  holderKey: 'companyId',
  query: (db) => db('papers').join('companies as holder', 'holder.id', 'papers.companyId'),
  async touch(tx, { companyId }) {
    const family = await companyFamily(tx.db, companyId);
    await touchPermits(tx, (permits) => permits.whereIn('companyId', family));
  },
};

const isRegistrar = (user) => hasRole(user, ...REGISTRAR_ROLES);

/** A supervisor may submit their own, as nothing that they submit counts until the plant has verified it. */
export const ownQualificationRefusal = (user, { userId }) =>
  userId === user.id && isRegistrar(user)
    ? new Refusal(
        'forbidden',
        'Nobody records or verifies their own qualification. Ask another safety officer or administrator.',
      )
    : null;

/** What plant staff enter is verified at once. What a contractor enters waits for review. */
const reviewOf = ({ user, now }) =>
  isRegistrar(user)
    ? { status: 'verified', reviewedById: user.id, reviewedAt: toIso(now), returnReason: null }
    : { status: 'pending', reviewedById: null, reviewedAt: null, returnReason: null };

async function settle(tx, type, document, event, details) {
  tx.audit(`${type.noun}.${event}`, { subjectId: document.id, ...details });
  await type.touch(tx, document);
  await tx.db(type.table).where({ id: document.id }).update({ revision: tx.revision });
  return document.id;
}

const attachScan = (tx, fileId, { companyId, userId }) =>
  attachFiles(tx, fileId ? [fileId] : [], { companyId, holderId: userId }, 'fileId');

/** Stores documents that have been checked, and returns their ids. */
export async function insertDocuments(tx, type, documents) {
  const entry = {
    ...reviewOf(tx),
    recordedById: tx.user.id,
    createdAt: toIso(tx.now),
    revision: tx.revision,
  };
  const rows = documents.map((fields) => ({ id: randomUUID(), ...fields, ...entry }));
  await insertRows(tx.db, type.table, rows);
  for (const { id, kind, validUntil, userId, companyId, status } of rows)
    tx.audit(`${type.noun}.recorded`, { subjectId: id, kind, validUntil, userId, companyId, status });
  return columnOf(rows, 'id');
}

async function addDocument(tx, type, fields) {
  await attachScan(tx, fields.fileId, fields);
  const [id] = await insertDocuments(tx, type, [fields]);
  await type.touch(tx, fields);
  return id;
}

export async function addQualification(tx, fields) {
  const people = tx.db('users').modify(visibleRows, tx.user, 'companyId');
  const [{ companyId }] = await referenced(people, fields.userId, 'userId', 'person');
  enforce(ownQualificationRefusal(tx.user, fields));
  const [kind] = await kindsNamed(tx, [fields.kind]);
  return addDocument(tx, QUALIFICATIONS, { ...fields, kind, companyId });
}

export const addPaper = (tx, company, fields) =>
  addDocument(tx, PAPERS, { ...fields, companyId: company.id });

/** Any change but a withdrawal is a new claim, so a contractor's goes back to review. */
export async function changeDocument(tx, type, before, { userId, ...changes }) {
  const changed = differences(before, changes);
  const isWithdrawal =
    Object.keys(changed).every((name) => name === 'archived') && changed.archived?.to !== false;
  if (!isWithdrawal) enforce(ownQualificationRefusal(tx.user, before));
  if (changes.kind && type === QUALIFICATIONS) [changes.kind] = await kindsNamed(tx, [changes.kind]);
  if (changed.fileId) await attachScan(tx, changes.fileId, before);

  const document = await updateRecord(tx.db, type.table, before.id, {
    ...changes,
    ...(!isWithdrawal && reviewOf(tx)),
  });
  if (changed.archived?.to) await tellKeepers(tx, [before], 'withdrawn.');
  return settle(tx, type, document, 'changed', { changes: changed, status: document.status });
}

/** Sends a person's verified qualifications back to review, as if the supervisor had just submitted them. */
export async function reviewAgain(tx, userId) {
  const verified = tx.db('qualifications').where({ userId, status: 'verified', archived: false });
  for (const document of await verified.update(reviewOf(tx)).returning('*'))
    await settle(tx, QUALIFICATIONS, document, 'changed', { changes: {}, status: document.status });
}

/** Verifies submitted documents, or with a `returnReason` sends them back. */
export async function reviewDocuments(tx, type, documents, returnReason = null) {
  const status = returnReason ? 'returned' : 'verified';
  for (const document of documents) enforce(ownQualificationRefusal(tx.user, document));
  const undecided = documents.filter((document) => document.status !== status);

  for (const document of undecided) {
    if (document.archived) throw new Refusal('wrong_state', `${titleOf(document)} has been withdrawn.`);
    if (document.status !== 'pending')
      throw new Refusal('wrong_state', `${titleOf(document)} has been ${document.status} already.`);
    await updateRecord(tx.db, type.table, document.id, { ...reviewOf(tx), status, returnReason });
    await settle(tx, type, document, status, { reason: returnReason });
  }
  await tellKeepers(tx, undecided, returnReason ? `sent back. Reason: ${returnReason}` : 'verified.');
}

/** Narrows a query of documents to those that wait for review. A deactivated person's don't. */
export const toReview = (query, { table, holderTable }) =>
  query.where({
    [`${table}.status`]: 'pending',
    [`${table}.archived`]: false,
    ...(holderTable === 'users' && { 'holder.active': true }),
  });

export async function countToReview({ db, user }) {
  let total = 0;
  for (const type of isRegistrar(user) ? [QUALIFICATIONS, PAPERS] : []) {
    const [{ count }] = await toReview(type.query(db), type).count({ count: '*' });
    total += Number(count);
  }
  return total;
}
