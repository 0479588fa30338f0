import { isFinished, openCheckIns } from './permit.js';
import { toMs } from './plantTime.js';
import { distanceM } from './position.js';
import { Refusal } from './refusal.js';
import { inWords } from './text.js';

export const CONFLICT_LEVELS = ['warn', 'block'];

/** Work that has started and is not yet handed back runs on, whatever its planned end. */
const spanOf = ({ plannedStart, plannedEnd, startedAt }) =>
  startedAt
    ? [Math.min(toMs(plannedStart), toMs(startedAt)), Infinity]
    : [toMs(plannedStart), toMs(plannedEnd)];

function timesOverlap(a, b) {
  const [aStart, aEnd] = spanOf(a);
  const [bStart, bEnd] = spanOf(b);
  return aStart < bEnd && bStart < aEnd;
}

/** How `other` lies from `place`, in words, or null if work at one cannot affect the other. */
export function nearness(place, other, settings) {
  const contains = (outer, inner) => inner.ancestors.some(({ id }) => id === outer.id);
  if (place.id === other.id) return 'at the same location';
  if (contains(place, other)) return 'inside this location';
  if (contains(other, place)) return 'around this location';
  if (place.connectedIds.includes(other.id) || other.connectedIds.includes(place.id)) {
    return 'at a connected location';
  }
  const apartM = distanceM(place, other);
  return apartM <= settings.conflictDistanceM ? `${Math.round(apartM)} m away` : null;
}

export const ruleLevel = (conflictRules, typeId, otherTypeId) =>
  conflictRules.find(
    ({ typeIds: [a, b] }) => (a === typeId && b === otherTypeId) || (a === otherTypeId && b === typeId),
  )?.level ?? null;

/** A draft is only an idea, unless work under an earlier version has yet to be handed back. */
export const isPlannedWork = (permit) =>
  !isFinished(permit) && (permit.state !== 'draft' || Boolean(permit.startedAt));

/** The level at which `other` conflicts with a permit if their places are near, or null if it can't. */
export const conflictLevel = (permit, other, conflictRules) =>
  other.id !== permit.id && isPlannedWork(other) && timesOverlap(permit, other)
    ? ruleLevel(conflictRules, permit.typeId, other.typeId)
    : null;

const numbersOf = (conflicts) => inWords(conflicts.map(({ number }) => number));
const idsOf = (conflicts) => conflicts.map(({ permitId }) => permitId);

export const forbidsBoth = ({ level, override }) => level === 'block' && !override;

const isBlocking = (conflict) => forbidsBoth(conflict) && conflict.state === 'active';

export const isDangerNow = (conflict) =>
  isBlocking(conflict) || (forbidsBoth(conflict) && conflict.headcount > 0);

/** The blocked work that is going on beside this permit's, while that is active or still has people inside. */
export function clashesOf(permit) {
  if (permit.state === 'active') return permit.conflicts.filter(isDangerNow);
  return openCheckIns(permit).length > 0 ? permit.conflicts.filter(isBlocking) : [];
}

export const clashInWords = ({ number, typeName, locationName, state }) =>
  `${number} (${typeName}) at ${locationName} ${state === 'active' ? 'is active' : 'still has people checked in'}`;

export function blockRefusal({ permit }) {
  const blocking = permit.conflicts.filter(isBlocking);
  return blocking.length === 0
    ? null
    : new Refusal(
        'conflict',
        `This work cannot run alongside ${numbersOf(blocking)}. Wait until that work stops, or ask a safety officer for an override.`,
        { permitIds: idsOf(blocking) },
      );
}

export function acknowledgementRefusal(permit, acknowledgedIds = []) {
  const unseen = permit.conflicts.filter(({ permitId }) => !acknowledgedIds.includes(permitId));
  return unseen.length === 0
    ? null
    : new Refusal(
        'conflict',
        `Confirm that you have considered the conflicting work under ${numbersOf(unseen)}.`,
        {
          permitIds: idsOf(unseen),
        },
      );
}
