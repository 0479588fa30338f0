import {
  attemptFindings,
  checkInRefusal,
  conductRefusal,
  DAY,
  enforce,
  isBelievable,
  judgedAt,
  proxyRefusal,
  Refusal,
  termsOf,
  toIso,
  unauthorisedFrom,
} from '#rules';
import { notFound, positionFor, seesCompany, visible } from '../access/visibility.js';
import { countAttempt, noteArrival } from '../alerts/store.js';
import { writeOnce } from '../core/receipts.js';
import { loadPlace } from '../locations/places.js';
import { findPermit } from '../permits/load.js';
import { movePermit } from '../permits/transition.js';
import { loadVisit } from './load.js';
import { pastOf } from './obstacles.js';
import { addCheckIn } from './visits.js';

/** What the rules need to judge an attempt, and the `person` whom it is for. Either may be unknown. */
async function contextOf(tx, attempt) {
  const { db, user, now } = tx;
  const forUserId = attempt.forUserId ?? user.id;
  const permit = await findPermit(tx, attempt.permitId);
  const person = await db('users').where({ id: forUserId }).first('id', 'name', 'companyId');
  const past = permit && attempt.queued ? await pastOf(db, permit, forUserId) : undefined;
  return { ...tx, attempt, permit, person, forUserId, past, at: judgedAt(attempt, attempt.at, now) };
}

function storeCheckIn(tx, { attempt, permit, person }, { at, ...fields }) {
  const { id, lat, lng, accuracy, queued } = attempt;
  if (at < tx.now) tx.noteLate({ at, userId: person.id });
  return addCheckIn(tx, {
    ...{ id, lat, lng, accuracy, queued, ...fields },
    permitId: permit.id,
    version: permit.version,
    crewLeadId: permit.crewLeadId,
    userId: person.id,
    companyId: person.companyId,
    inAt: toIso(at),
    claimedAt: attempt.at,
  });
}

async function admit(tx, attempt) {
  const context = await contextOf(tx, attempt);
  const { permit, user, now } = context;
  if (
    permit &&
    !seesCompany(user, permit.companyId) &&
    permit.versions.some(({ content }) => seesCompany(user, content.company.id))
  )
    throw new Refusal('not_found', 'This permit has been given to another company.');
  visible(user, permit, 'permit');
  enforce(checkInRefusal(context));

  const at = Math.min(context.at, now);
  await storeCheckIn(tx, context, { at });
  if (permit.state === 'approved') {
    const changes = { startedAt: permit.startedAt ?? toIso(at) };
    await movePermit(tx, permit, { event: 'started', state: 'active', changes });
  }
  await noteArrival(tx, context.forUserId);
  return loadVisit(tx.db, attempt.id);
}

/** A device that was offline acted on the version that it last saw, which may be for another place or crew. */
async function permitAsSeen({ db, permit, past, attempt }) {
  const isOutdated = attempt.epoch !== permit.epoch;
  const number = isOutdated
    ? past.moves.findLast(({ epoch }) => epoch === attempt.epoch)?.version
    : permit.version;
  const seen =
    permit.versions.find(({ version }) => version === number) ??
    permit.versions.findLast(({ approvedAt }) => approvedAt);
  if (!seen || seen.version === permit.version) return permit;
  const { content } = seen;
  const place = await loadPlace(db, content.location.id);
  return { ...permit, ...seen, ...termsOf(content), inForce: seen, proposed: null, place };
}

/** The context of an attempt that didn't succeed, or null unless its sender may speak for its person. */
async function contextOfRefused(tx, attempt) {
  const context = await contextOf(tx, attempt);
  const { permit, person, user } = context;
  if (!permit || !person || !seesCompany(user, person.companyId)) return null;
  // A lead who has been replaced since the attempt was queued still knows who went in.
  const leads = [permit, ...permit.versions.map(({ content }) => content)];
  if (leads.every((led) => proxyRefusal({ permit: led, user }, person.id))) return null;
  return attempt.queued ? { ...context, permit: await permitAsSeen(context) } : context;
}

async function raiseAlertsFor(context, refusal, { except } = {}) {
  for (const found of attemptFindings(context, context.person, refusal))
    if (found.kind !== except) await countAttempt(context, found);
}

/** A device that queued a check-in showed no refusal, so that person may be inside, and must be counted. */
async function recordRefusal(tx, attempt, refusal, { isRepeat }) {
  const context = await contextOfRefused(tx, attempt);
  if (!context) return null;
  if (!isRepeat) await raiseAlertsFor(context, refusal, { except: attempt.queued && 'no_permit' });
  if (!attempt.queued) return null;

  const { permit, now } = context;
  const hasOwnTime = isBelievable({ ...context, notBefore: permit.approvedAt ?? permit.createdAt });
  const at = hasOwnTime ? Math.min(context.at, now) : now;
  await storeCheckIn(tx, context, {
    at,
    unauthorised: true,
    unauthorisedFrom: toIso(unauthorisedFrom({ ...context, at }, refusal)),
    timeUnconfirmed: !hasOwnTime || at < now - DAY,
  });
  return attempt.id;
}

export const checkIn = (core, user, attempt) =>
  writeOnce(core, user, {
    kind: 'check-in',
    request: attempt,
    apply: (tx) => admit(tx, attempt),
    onRefused: (tx, refusal, history) => recordRefusal(tx, attempt, refusal, history),
    present: (_tx, visit) => positionFor(user, visit),
  });

/** An attempt that the app itself refused while offline. Nobody went in, so it only raises its alert. */
export const reportAttempt = (core, user, report) =>
  writeOnce(core, user, {
    kind: 'attempt',
    request: report,
    async apply(tx) {
      const context = await contextOfRefused(tx, { ...report, queued: true });
      if (!context) throw notFound('permit');
      await raiseAlertsFor(context, conductRefusal(context));
      return { id: report.id };
    },
  });
