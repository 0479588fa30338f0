import { isDangerNow } from './conflicts.js';
import { isWorkable, WORKABLE_STATES } from './permit.js';
import { timeInWords, toMs } from './plantTime.js';
import { CLOCK_SLACK_MS } from './queued.js';
import { Refusal } from './refusal.js';

// A queued check-in must have been allowed at its own time. So the server notes when each obstacle to work comes and
// goes, and judges such a check-in by the permit's `past`: { obstacles, moves, acceptedAt }.

const WHAT_STOOD = {
  not_workable: 'work under this permit was stopped',
  not_eligible: 'the person or their company was not cleared to work',
  not_accepted: 'the permit had not been accepted',
  conflict: 'conflicting work was under way',
};

/** What keeps people out of a permit whose state would admit them, each as { code, userId }. */
export function obstaclesOf(permit) {
  if (!WORKABLE_STATES.includes(permit.state)) return [];
  const forEverybody = [
    !isWorkable(permit) && 'not_workable',
    permit.failedGasTest && 'gas_test',
    permit.conflicts.some(isDangerNow) && 'conflict',
  ];
  const ineligible = new Set(permit.shortfalls.map(({ userId = null }) => userId));
  return [
    ...forEverybody.filter(Boolean).map((code) => ({ code, userId: null })),
    ...[...ineligible].map((userId) => ({ code: 'not_eligible', userId })),
  ];
}

/** The obstacles to this attempt that had not ended by its time. */
export const obstaclesSince = ({ past, at, user, forUserId }) =>
  past.obstacles.filter(
    ({ userId, until }) => (!userId || [user.id, forUserId].includes(userId)) && (!until || toMs(until) > at),
  );

/** Of a move and an attempt at one instant, the device's epoch tells which came first. */
function stateAt(time, { permit, past, attempt }) {
  const next = past.moves.find(
    ({ at, epoch }) => toMs(at) > time || (toMs(at) === time && epoch >= attempt.epoch),
  );
  return next?.from ?? permit.state;
}

/** The code of what stood in the way when a queued attempt was made, if anything did. */
export function obstacleThen(context) {
  const { past, at } = context;
  const wasWorkable = [at, at + CLOCK_SLACK_MS + 1].some((time) =>
    WORKABLE_STATES.includes(stateAt(time, context)),
  );
  if (!wasWorkable) return 'not_workable';
  const standing = obstaclesSince(context).filter(({ since }) => toMs(since) <= at);
  const wasUnaccepted = toMs(past.acceptedAt) > at + CLOCK_SLACK_MS;
  return (
    (standing.find(({ code }) => code === 'not_workable') ?? standing[0])?.code ??
    (wasUnaccepted ? 'not_accepted' : null)
  );
}

export function pastRefusal(context) {
  if (!context.past) return null;
  const when = timeInWords(context.at, context);
  if (obstaclesSince(context).some(({ code }) => code === 'gas_test'))
    return new Refusal('gas_test', `A failed gas test has stopped this work since the check-in at ${when}.`);
  const code = obstacleThen(context);
  return code && new Refusal(code, `At ${when}, when this check-in was made, ${WHAT_STOOD[code]}.`);
}

const CAN_ARISE_LATER = [
  'permit_changed',
  'not_found',
  'not_workable',
  'not_eligible',
  'gas_test',
  'conflict',
];

/** From when a person whose queued check-in was refused had no right to be there. It may have been good at first. */
export function unauthorisedFrom(context, { code }) {
  const { permit, past, attempt, at, now } = context;
  const isOnlyLate = code === 'bad_clock';
  if (!isOnlyLate && !CAN_ARISE_LATER.includes(code)) return at;
  const voiding = attempt.epoch < permit.epoch && past.moves.findLast(({ epoch }) => epoch === attempt.epoch);
  const turns = [...obstaclesSince(context).map(({ since }) => since), voiding?.at, isOnlyLate && now].filter(
    Boolean,
  );
  if (turns.length === 0 || obstacleThen(context)) return at;
  return Math.max(at, Math.min(...[...turns, permit.plannedEnd].map(toMs)));
}
