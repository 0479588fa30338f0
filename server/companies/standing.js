import { columnOf, groupBy, indexById, rowsWhereIn } from '../db/rows.js';

export const DOCUMENT_FACTS = ['kind', 'validUntil', 'status', 'archived'];

/** For each company id, { company, parents }: it and the contractors above it, each with its papers. */
export async function loadStandings(db, companyIds) {
  const companies = new Map();
  for (let wanted = companyIds; wanted.length > 0;) {
    const level = await rowsWhereIn(db('companies'), 'id', wanted);
    for (const company of level) companies.set(company.id, company);
    wanted = columnOf(level, 'parentId').filter((id) => id && !companies.has(id));
  }

  const externalIds = columnOf(
    [...companies.values()].filter(({ type }) => type === 'external'),
    'id',
  );
  const papersOf = groupBy(
    await rowsWhereIn(db('papers').select('companyId', ...DOCUMENT_FACTS), 'companyId', externalIds),
    'companyId',
  );
  const withPapers = indexById(
    [...companies.values()].map((company) => ({ ...company, papers: papersOf(company.id) })),
  );
  const parentsOf = ({ parentId }) =>
    parentId ? [withPapers.get(parentId), ...parentsOf(withPapers.get(parentId))] : [];
  return new Map([...withPapers].map(([id, company]) => [id, { company, parents: parentsOf(company) }]));
}

/** The company and every subcontractor below it. */
export async function companyFamily(db, companyId) {
  const ids = [companyId];
  for (let level = ids; level.length > 0;) {
    level = await db('companies').whereIn('parentId', level).pluck('id');
    ids.push(...level);
  }
  return ids;
}
