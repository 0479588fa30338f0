import { addDays, HOUR, startOfDay, toMs, toPlantTime } from '#rules';
import { expiringDocuments } from '../documents/expiring.js';
import { rollCallFor } from '../rollCall/count.js';
import { companyFamily } from './standing.js';

const WEEKS_SHOWN = 8;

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

export async function overviewOf(scope, company, mirror) {
  const { db, now, plant, user } = scope;
  const today = toPlantTime(now, plant.utcOffsets).date;
  const familyIds = await companyFamily(db, company.id);
  return {
    expiring: await expiringDocuments(db, today, company.id),
    onSite: rollCallFor(mirror, user, { companyIds: familyIds }).people,
    weeks: await weeksOf(scope, company.id, today),
  };
}
