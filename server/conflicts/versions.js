import { isFinished, termsOf, UNFINISHED_STATES, versionInForce } from '#rules';
import { columnOf, groupBy, rowsWhereIn } from '../db/rows.js';
import { unauthorisedAt } from '../permits/live.js';

const openVisits = (db) => db('checkIns').where({ permitId: db.ref('permits.id'), outAt: null });

const workQuery = (db) =>
  db('permits')
    .join('permitTypes', 'permitTypes.id', 'permits.typeId')
    .join('companies', 'companies.id', 'permits.companyId')
    .select(
      'permits.id',
      'typeId',
      'number',
      'version',
      'approvedVersion',
      'state',
      'companyId',
      'locationId',
    )
    .select('plannedStart', 'plannedEnd', 'startedAt', 'submittedAt')
    .select('permitTypes.name as typeName', 'icon as typeIcon', 'companies.name as companyName')
    .select({ headcount: openVisits(db).count(), enteredAt: openVisits(db).min('inAt') });

/** A permit's row as one of its frozen versions had it. */
function rowUnder(row, { version, content, submittedAt }) {
  const { typeId, locationId, companyId, plannedStart, plannedEnd } = termsOf(content);
  const names = {
    typeName: content.type.name,
    typeIcon: content.type.icon,
    companyName: content.company.name,
  };
  return { ...row, ...names, version, submittedAt, typeId, locationId, companyId, plannedStart, plannedEnd };
}

const ofPermits = async (query, rows) =>
  groupBy(await rowsWhereIn(query, 'permitId', columnOf(rows, 'id')), 'permitId');

/** Each version of a permit that counts: the latest, the one in force, and any that somebody is inside under. */
function versionsThatCount(row, frozen, visits) {
  const governing = versionInForce(row) ?? row.version;
  const under = (number) => {
    const kept = frozen.find(({ version }) => version === number);
    return kept ? rowUnder(row, kept) : row;
  };
  return [...new Set([row.version, governing, ...columnOf(visits, 'version')])].map((number) => {
    const work = under(number);
    const isTheirs = ({ version }) =>
      version === number || (number === governing && under(version).locationId === work.locationId);
    const inside = visits.filter(isTheirs);
    const isFormer = number !== governing && number !== row.version && !isFinished(row);
    return {
      ...work,
      headcount: inside.length,
      enteredAt: inside[0]?.inAt,
      ...(isFormer && { state: 'suspended' }),
    };
  });
}

/** The versions of the work at these locations that others must reckon with. A draft counts only with people inside. */
export async function workAt(db, locationIds) {
  const unfinished = await rowsWhereIn(
    workQuery(db).whereIn('state', UNFINISHED_STATES),
    'locationId',
    locationIds,
  );
  const strayIds = columnOf(await unauthorisedAt(db, locationIds), 'permitId');
  const strays = await rowsWhereIn(workQuery(db), 'permits.id', strayIds);
  const rows = [...unfinished.filter(({ id }) => !strayIds.includes(id)), ...strays];

  const revised = rows.filter(({ version }) => version > 1);
  const frozenOf = await ofPermits(db('permitVersions'), revised);
  const visitsOf = await ofPermits(db('checkIns').whereNull('outAt').orderBy('inAt'), revised);
  return rows
    .flatMap((row) =>
      row.version > 1
        ? versionsThatCount(row, frozenOf(row.id), visitsOf(row.id))
        : { ...row, headcount: Number(row.headcount) },
    )
    .filter(({ submittedAt, headcount }) => submittedAt || headcount > 0);
}

/** Gives a permit's own versions: the latest, which need not be stored, and another if that is in force. */
export async function ownVersionsOf(db, permits) {
  const hasTwo = (permit) => ![null, permit.version].includes(versionInForce(permit));
  const frozenOf = await ofPermits(db('permitVersions'), permits.filter(hasTwo));
  return (permit) => [
    { ...permit, enteredAt: permit.checkIns?.[0]?.inAt },
    ...frozenOf(permit.id)
      .filter(({ version }) => version === versionInForce(permit))
      .map((frozen) => rowUnder(permit, frozen)),
  ];
}
