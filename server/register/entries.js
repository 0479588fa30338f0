import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays, hazardsOf, startOfDay, STATE_LABELS, toIso, toPlantTime } from '#rules';
import { visibleRows } from '../access/visibility.js';
import { pageOf, whereGiven } from '../db/paging.js';
import { columnOf, groupBy } from '../db/rows.js';
import { withNamesOfTheDay } from '../evidence/names.js';
import { completePermits } from '../permits/load.js';

const PAGE = 100;
const SIGNER_STEPS = ['area', 'safety', 'handback'];

const names = (people) => columnOf(people, 'name').join(', ');
const signer = (step) => (entry) => names(entry.signatures.filter((signature) => signature.step === step));
const time =
  (name) =>
  ({ permit }, plant) =>
    permit[name] && Object.values(toPlantTime(permit[name], plant.utcOffsets)).join(' ');

/** The register's columns: heading, width in characters, and value. Names read as they were signed. */
export const COLUMNS = [
  ['Number', 16, ({ permit }) => permit.number],
  ['Version', 8, ({ permit }) => permit.version],
  ['State', 18, ({ permit }) => STATE_LABELS[permit.state]],
  ['Type', 18, ({ content }) => content.type.name],
  ['Area', 18, ({ content }) => content.location.area],
  ['Location', 26, ({ content }) => content.location.name],
  ['Tag', 12, ({ content }) => content.location.tag],
  ['Company', 24, ({ content }) => content.company.name],
  ['Description', 60, ({ permit }) => permit.description],
  ['Planned start', 17, time('plannedStart')],
  ['Planned end', 17, time('plannedEnd')],
  ['Approved', 17, time('approvedAt')],
  ['Started', 17, time('startedAt')],
  ['Closed', 17, time('closedAt')],
  ['Issuer', 20, ({ content }) => content.issuer?.name],
  ['Area authority', 20, signer('area')],
  ['Safety officer', 20, signer('safety')],
  ['Handed back to', 20, signer('handback')],
  ['Performers', 40, ({ content }) => names(content.performers)],
  ['Checked in, any version', 40, ({ entrants }) => names(entrants)],
  ['Hazards', 40, ({ content }) => hazardsOf(content).join('; ')],
  ['Precautions', 40, ({ permit }) => permit.precautions.join('; ')],
  ['Content hash', 66, ({ contentHash }) => contentHash],
];

/** A permit belongs to a period if any of its planned time falls in it, or any of the time from start to closing. */
function inPeriod(query, { from, to }, { plant: { utcOffsets }, now }) {
  const overlapping = (start, end) => (span) => {
    span.whereNotNull(start);
    if (from) span.whereRaw('coalesce(??, ?) > ?', [end, toIso(now), startOfDay(from, utcOffsets)]);
    if (to) span.where(start, '<', startOfDay(addDays(to, 1), utcOffsets));
  };
  query.where((any) =>
    any.where(overlapping('plannedStart', 'plannedEnd')).orWhere(overlapping('startedAt', 'closedAt')),
  );
}

/** The area in which it was submitted, as in its Area column. A draft is where its location is. */
const areaOfPermit = (db) =>
  db.raw('coalesce(?, ?)', [
    db('permitVersions')
      .where({ permitId: db.ref('permits.id'), 'permitVersions.version': db.ref('permits.version') })
      .select('areaId'),
    db('locations').where('locations.id', db.ref('permits.locationId')).select('areaId'),
  ]);

function filtered({ db, user, plant, now }, { areaId, typeId, companyId, state, ...period }) {
  const query = db('permits')
    .modify(visibleRows, user, 'companyId')
    .modify(whereGiven, { typeId, companyId })
    .modify(inPeriod, period, { plant, now });
  if (state) query.whereIn('state', state);
  if (areaId) query.where(areaOfPermit(db), areaId);
  return query;
}

/** Each person once, under the name of their last visit. */
const entrantsOf = (visits) =>
  [...new Map(visits.map((visit) => [visit.userId, visit])).values()].sort((a, b) =>
    a.name.localeCompare(b.name),
  );

async function entriesOf(scope, permits) {
  const ofPage = (table) => scope.db(table).whereIn('permitId', columnOf(permits, 'id'));
  const frozenOf = groupBy(await ofPage('permitVersions'), 'permitId');
  const signaturesOf = groupBy(
    await ofPage('signatures').whereIn('step', SIGNER_STEPS).select('permitId', 'version', 'step', 'name'),
    'permitId',
  );
  const visits = await ofPage('checkIns')
    .join('users', 'users.id', 'checkIns.userId')
    .modify(visibleRows, scope.user, 'checkIns.companyId')
    .select('checkIns.id', 'permitId', 'userId', 'name')
    .orderBy('inAt');
  const visitsOf = groupBy(await withNamesOfTheDay(scope.db, visits, { name: ['userId'] }), 'permitId');
  const drafts = await completePermits(
    scope,
    permits.filter(({ state }) => state === 'draft'),
  );

  return permits.map((permit) => {
    const isCurrent = ({ version }) => version === permit.version;
    const { content, contentHash } =
      frozenOf(permit.id).find(isCurrent) ?? drafts.find(({ id }) => id === permit.id);
    const entry = {
      permit,
      content,
      contentHash,
      signatures: signaturesOf(permit.id).filter(isCurrent),
      entrants: entrantsOf(visitsOf(permit.id)),
    };
    return COLUMNS.map(([, , valueOf]) => valueOf(entry, scope.plant) ?? null);
  });
}

/** The register's rows, oldest first, a page at a time. Other requests get their turn between pages. */
export async function* registerPages(core, user, filters) {
  let after;
  do {
    const { rows, next } = await core.read(user, async (scope) => {
      const page = await pageOf(
        filtered(scope, filters),
        { limit: PAGE, after },
        { table: 'permits', by: 'createdAt' },
      );
      return { rows: await entriesOf(scope, page.items), next: page.next };
    });
    if (rows.length > 0) yield rows;
    after = next;
    await nextTurn();
  } while (after);
}
