import { addDays, EXPIRY_NOTICE_DAYS } from '#rules';
import { whereGiven } from '../db/paging.js';
import { PAPERS, QUALIFICATIONS } from './documents.js';

/** For a query of documents: the verified ones of the same holder and kind that last longer. */
export const renewalsOf = (db, { table, holderKey }) =>
  db(`${table} as renewal`)
    .select('renewal.id')
    .where({ 'renewal.status': 'verified', 'renewal.archived': false })
    .where(`renewal.${holderKey}`, db.ref(`${table}.${holderKey}`))
    .where('renewal.validUntil', '>', db.ref(`${table}.validUntil`))
    .whereRaw('lower(??) = lower(??)', ['renewal.kind', `${table}.kind`]);

async function endingContracts(db, today, companyId) {
  const companies = await db('companies')
    .where({ active: true })
    .where('contractUntil', '<=', addDays(today, EXPIRY_NOTICE_DAYS))
    .modify(whereGiven, { id: companyId })
    .orderBy('contractUntil')
    .select('id', { companyId: 'id', holderId: 'id', holderName: 'name', validUntil: 'contractUntil' });
  return companies.map((company) => ({ ...company, kind: 'contract', table: 'companies' }));
}

/** What has run out or soon will: contracts, then the documents that haven't been renewed, each soonest first. */
export async function expiringDocuments(db, today, companyId) {
  const found = [];
  for (const type of [PAPERS, QUALIFICATIONS]) {
    const { table, query } = type;
    const documents = await query(db)
      .where({ [`${table}.status`]: 'verified', [`${table}.archived`]: false, 'holder.active': true })
      .where('validUntil', '<=', addDays(today, EXPIRY_NOTICE_DAYS))
      .whereNotExists(renewalsOf(db, type))
      .modify(whereGiven, { [`${table}.companyId`]: companyId })
      .select(
        `${table}.id`,
        `${table}.companyId`,
        'kind',
        'validUntil',
        'holder.id as holderId',
        'holder.name as holderName',
      );
    found.push(documents.map((document) => ({ ...document, table })));
  }
  const soonestFirst = found
    .flat()
    .sort((a, b) => a.validUntil.localeCompare(b.validUntil) || a.holderName.localeCompare(b.holderName));
  return [...(await endingContracts(db, today, companyId)), ...soonestFirst];
}
