import { addDays, EXPIRY_NOTICE_DAYS, nameKey } from '#rules';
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

/** What has run out or soon will, soonest first. A document that has been renewed already isn't listed. */
export async function expiringDocuments(db, today, companyId) {
  const latest = new Map();
  for (const { table, query } of [PAPERS, QUALIFICATIONS]) {
    const documents = await query(db)
      .where({ [`${table}.status`]: 'verified', [`${table}.archived`]: false, 'holder.active': true })
      .modify(whereGiven, { [`${table}.companyId`]: companyId })
      .orderBy('validUntil')
      .select(
        `${table}.id`,
        `${table}.companyId`,
        'kind',
        'validUntil',
        'holder.id as holderId',
        'holder.name as holderName',
      );
    for (const document of documents)
      latest.set(`${document.holderId} ${nameKey(document.kind)}`, { ...document, table });
  }
  const lastDay = addDays(today, EXPIRY_NOTICE_DAYS);
  return [...latest.values()]
    .filter(({ validUntil }) => validUntil <= lastDay)
    .sort((a, b) => a.validUntil.localeCompare(b.validUntil));
}
