import { addDays, isFinished, isLapsed, isPlannedWork, markOf, startOfDay, toPlantTime } from '#rules';
import { seesCompany, workFor } from '../access/visibility.js';
import { workOf } from '../board/row.js';
import { withConflicts } from '../conflicts/load.js';

const entryOf = ({ user, now }, permit) => ({
  ...workFor(user, { ...workOf(permit), description: permit.description }),
  plannedStart: permit.plannedStart,
  plannedEnd: permit.plannedEnd,
  lapsed: isLapsed(permit, now),
  locationId: permit.place.id,
  locationName: permit.place.name,
  locationMark: markOf(permit.place),
  conflicts: permit.conflicts.map(({ permitId, number, level, override }) => ({
    permitId,
    number,
    level,
    overridden: level === 'block' && Boolean(override),
  })),
});

/** `sites` are all those with unfinished permits. */
export async function dayPlanOf(scope, area, sites) {
  const { user, plant, now } = scope;
  const today = toPlantTime(now, plant.utcOffsets).date;
  const [from, midnight, to] = [0, 1, 2].map((days) => startOfDay(addDays(today, days), plant.utcOffsets));
  const isOnPlan = (permit) =>
    !isFinished(permit) &&
    !permit.leftBehind &&
    (isPlannedWork(permit) || seesCompany(user, permit.companyId)) &&
    (permit.startedAt || (permit.plannedStart < to && permit.plannedEnd > from));

  const planned = sites
    .filter(({ place }) => place.areaId === area.id)
    .flatMap((site) => site.permits)
    .filter(isOnPlan)
    .sort((a, b) => a.plannedStart.localeCompare(b.plannedStart) || a.number.localeCompare(b.number));
  const permits = (await withConflicts(scope, planned)).map((permit) => entryOf(scope, permit));
  return { from, midnight, to, permits };
}
