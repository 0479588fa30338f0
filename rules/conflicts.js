import { isFinished, isUnderWay } from './permit.js';
import { liesIn } from './place.js';
import { toMs } from './plantTime.js';
import { distanceM } from './position.js';
import { permitChanged } from './queued.js';
import { Refusal } from './refusal.js';
import { inWords } from './text.js';

export const CONFLICT_LEVELS = ['warn', 'block'];

/** Work that has started, or has people inside, runs on until it is handed back, whatever its planned end. */
const spanOf = ({ plannedStart, plannedEnd, startedAt, enteredAt }) =>
  startedAt || enteredAt
    ? [Math.min(toMs(plannedStart), toMs(startedAt ?? enteredAt)), Infinity]
    : [toMs(plannedStart), toMs(plannedEnd)];

function timesOverlap(a, b) {
  const [aStart, aEnd] = spanOf(a);
  const [bStart, bEnd] = spanOf(b);
  return aStart < bEnd && bStart < aEnd;
}

/** How `other` lies from `place`, in words, or null if work at one cannot affect the other. */
export function nearness(place, other, settings) {
  if (place.id === other.id) return 'at the same location';
  if (liesIn(other, place.id)) return 'inside this location';
  if (liesIn(place, other.id)) return 'around this location';
  if (place.linkedIds.some((id) => liesIn(other, id))) return 'at a connected location';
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

// Conflicts are between versions. A permit can have several that count: the one in force, one that has been
// submitted, and any under which somebody is still checked in.

/** The level at which two versions conflict if their places are near, or null if they can't. */
export const conflictLevel = (own, other, conflictRules) =>
  other.id !== own.id && (isPlannedWork(other) || isUnderWay(other)) && timesOverlap(own, other)
    ? ruleLevel(conflictRules, own.typeId, other.typeId)
    : null;

const numbersOf = (conflicts) => inWords(conflicts.map(({ number }) => number));
const idsOf = (conflicts) => conflicts.map(({ permitId }) => permitId);

export const forbidsBoth = ({ level, override }) => level === 'block' && !override;

export const isDangerNow = (conflict) => forbidsBoth(conflict) && isUnderWay(conflict);

/** The blocked work that is going on beside this permit's, while that is under way too. */
export const clashesOf = (permit) =>
  isUnderWay(permit)
    ? permit.conflicts.filter(
        (conflict) => isDangerNow(conflict) && conflict.ownVersion === (permit.inForce ?? permit).version,
      )
    : [];

export const clashInWords = ({ number, typeName, locationName, state }) =>
  `${number} (${typeName}) at ${locationName} ${state === 'active' ? 'is active' : 'still has people checked in'}`;

export function blockRefusal({ permit }) {
  const blocking = permit.conflicts.filter(isDangerNow);
  return blocking.length === 0
    ? null
    : new Refusal(
        'conflict',
        `This work cannot go on while ${inWords(blocking.map(clashInWords))}. Wait until that work has stopped and its people are out, or ask a safety officer for an override.`,
        { permitIds: idsOf(blocking) },
      );
}

/** An override is for two submitted contents. `seen` has the versions that the safety officer had on screen. */
export function overrideRefusal(conflict, seen = {}) {
  if (!conflict) return Refusal.ofField('bad_reference', 'permitId', 'These two permits do not conflict.');
  const { version = conflict.ownVersion, otherVersion = conflict.version } = seen;
  if (version !== conflict.ownVersion || otherVersion !== conflict.version) return permitChanged();
  return conflict.areSubmitted
    ? null
    : new Refusal(
        'wrong_state',
        'A draft can still change, so it gets no override. Have it submitted first.',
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
