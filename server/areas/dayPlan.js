import {
  addDays,
  boxAround,
  conflictLevel,
  isFinished,
  isLapsed,
  isPlannedWork,
  nearness,
  startOfDay,
  toPlantTime,
} from '#rules';
import { seesCompany, workFor } from '../access/visibility.js';
import { workOf } from '../board/row.js';
import { overridesOf } from '../conflicts/load.js';

/** Those of `sites` that could be near any of the inner ones: in their box, or connected to one. */
function sitesAround(inner, sites, settings) {
  const boxes = inner.map(({ place }) => boxAround(place, settings.conflictDistanceM));
  const spanOf = (axis) => [
    Math.min(...boxes.map((box) => box[axis][0])),
    Math.max(...boxes.map((box) => box[axis][1])),
  ];
  const [[south, north], [west, east]] = [spanOf('lat'), spanOf('lng')];
  const connectedIds = new Set(inner.flatMap(({ place }) => place.connectedIds));
  return sites.filter(
    ({ place: { id, lat, lng } }) =>
      connectedIds.has(id) || (lat >= south && lat <= north && lng >= west && lng <= east),
  );
}

/** `sites` are all those with unfinished permits, since a conflict can lie across an area's boundary. */
export async function dayPlanOf({ db, user, plant, now }, area, sites) {
  const today = toPlantTime(now, plant.utcOffsets).date;
  const [from, midnight, to] = [0, 1, 2].map((days) => startOfDay(addDays(today, days), plant.utcOffsets));
  const rules = await db('conflictRules');
  const isOnPlan = (permit) =>
    !isFinished(permit) &&
    (isPlannedWork(permit) || seesCompany(user, permit.companyId)) &&
    (permit.startedAt || (permit.plannedStart < to && permit.plannedEnd > from));

  const inArea = sites.filter(({ place }) => place.areaId === area.id);
  const around = sitesAround(inArea, sites, plant.settings);

  async function conflictsOf(permit) {
    const rivals = around
      .filter((site) => nearness(permit.place, site.place, plant.settings))
      .flatMap((site) => site.permits)
      .map((other) => ({ other, level: conflictLevel(permit, other, rules) }))
      .filter(({ level }) => level);
    const overrideWith = rivals.some(({ level }) => level === 'block') ? await overridesOf(db, permit) : null;
    return rivals.map(({ other, level }) => ({
      permitId: other.id,
      number: other.number,
      level,
      overridden: level === 'block' && Boolean(overrideWith(other)),
    }));
  }

  const permits = [];
  for (const permit of inArea.flatMap((site) => site.permits).filter(isOnPlan)) {
    permits.push({
      ...workFor(user, workOf(permit)),
      plannedStart: permit.plannedStart,
      plannedEnd: permit.plannedEnd,
      lapsed: isLapsed(permit, now),
      locationId: permit.place.id,
      locationName: permit.place.name,
      locationTag: permit.place.tag,
      conflicts: await conflictsOf(permit),
    });
  }
  permits.sort((a, b) => a.plannedStart.localeCompare(b.plannedStart) || a.number.localeCompare(b.number));
  return { from, midnight, to, permits };
}
