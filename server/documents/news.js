import { inWords } from '#rules';
import { columnOf } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';

const MOST_NAMED = 3;

export const titleOf = ({ holderName, kind }) => `${holderName}'s "${kind}"`;

function subjectOf(documents) {
  const titles = documents.slice(0, MOST_NAMED).map(titleOf);
  if (documents.length > MOST_NAMED) titles.push(`${documents.length - MOST_NAMED} more`);
  return `${inWords(titles)} ${documents.length > 1 ? 'were' : 'was'}`;
}

/** Tells whoever entered these documents, and their holders' supervisors, in one notice each. */
export async function tellKeepers(tx, documents, outcome) {
  const companyIds = [...new Set(columnOf(documents, 'companyId'))];
  const supervisors = await activeHoldersOf(tx.db, 'contractor_supervisor').whereIn('companyId', companyIds);
  for (const userId of new Set([...columnOf(supervisors, 'id'), ...columnOf(documents, 'recordedById')])) {
    const supervisedId = supervisors.find(({ id }) => id === userId)?.companyId;
    const theirs = documents.filter(
      ({ companyId, recordedById }) => companyId === supervisedId || recordedById === userId,
    );
    notify(tx, [userId], { message: `${subjectOf(theirs)} ${outcome}` });
  }
}
