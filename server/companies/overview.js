import { addDays, EXPIRY_NOTICE_DAYS, HOUR, nameKey, startOfDay, toMs, toPlantTime } from '#rules';
import { PAPERS, QUALIFICATIONS } from '../documents/documents.js';
import { companyFamily } from './standing.js';

const WEEKS_SHOWN = 8;

/** Of each holder's documents of one kind only the latest counts, so one that is renewed already isn't listed. */
async function expiringBy(db, companyId, lastDay) {
  const latest = new Map();
  for (const { table, query } of [PAPERS, QUALIFICATIONS]) {
    const documents = await query(db)
      .where({
        [`${table}.companyId`]: companyId,
        [`${table}.status`]: 'verified',
        [`${table}.archived`]: false,
      })
      .where('holder.active', true)
      .orderBy('validUntil')
      .select(`${table}.id`, 'kind', 'validUntil', 'holder.id as holderId', 'holder.name as holderName');
    for (const document of documents)
      latest.set(`${document.holderId} ${nameKey(document.kind)}`, { ...document, table });
  }
  return [...latest.values()]
    .filter(({ validUntil }) => validUntil <= lastDay)
    .sort((a, b) => a.validUntil.localeCompare(b.validUntil));
}

async function weeksOf({ db, now, plant }, companyId, today) {
  const daysSinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const mondays = Array.from({ length: WEEKS_SHOWN + 1 }, (_, week) =>
    addDays(today, (week + 1 - WEEKS_SHOWN) * 7 - daysSinceMonday),
  );
  const starts = mondays.map((monday) => startOfDay(monday, plant.utcOffsets));
  const stays = await db('checkIns')
    .where({ companyId })
    .where('inAt', '>=', starts[0])
    .select('inAt', 'outAt');
  const alertTimes = await db('alerts')
    .where({ companyId })
    .where('createdAt', '>=', starts[0])
    .pluck('createdAt');

  return mondays.slice(0, -1).map((from, week) => {
    const isInWeek = (instant) => instant >= starts[week] && instant < starts[week + 1];
    const workedMs = stays
      .filter(({ inAt }) => isInWeek(inAt))
      .reduce((sum, { inAt, outAt }) => sum + toMs(outAt ?? now) - toMs(inAt), 0);
    return {
      from,
      hours: Math.round((workedMs / HOUR) * 10) / 10,
      alerts: alertTimes.filter(isInWeek).length,
    };
  });
}

/** `rollCall` is everyone on site whom the user may see. */
export async function overviewOf(scope, company, rollCall) {
  const { db, now, plant } = scope;
  const today = toPlantTime(now, plant.utcOffsets).date;
  const familyIds = await companyFamily(db, company.id);
  return {
    expiring: await expiringBy(db, company.id, addDays(today, EXPIRY_NOTICE_DAYS)),
    onSite: rollCall.filter(({ companyId }) => familyIds.includes(companyId)),
    weeks: await weeksOf(scope, company.id, today),
  };
}
