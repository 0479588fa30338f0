import {
  checkInRefusal,
  clampTime,
  clockRefusal,
  DAY,
  enforce,
  judgedAt,
  openCheckInOf,
  proxyRefusal,
  refusedCheckInFindings,
  toIso,
  toMs,
  unauthorisedFinding,
} from '#rules';
import { notFound, seesCompany } from '../access/visibility.js';
import { clearGeofenceWarnings, raise } from '../alerts/raise.js';
import { touchWithConflicts } from '../conflicts/load.js';
import { writeOnce } from '../core/receipts.js';
import { insertRecord, updateRecord } from '../db/rows.js';
import { touchOccupancy } from '../locations/places.js';
import { findPermit, loadPermit } from '../permits/load.js';
import { auditPermit, movePermit } from '../permits/transition.js';
import { endCheckIn, permitOfCheckIn } from './checkOut.js';
import { loadCheckIn } from './load.js';

const timeOf = (attempt, now) => clampTime(judgedAt(attempt, attempt.at, now), now - DAY, now);

const findPerson = (db, id) => db('users').where({ id }).first('id', 'name', 'companyId');

/** A person is in one place at a time, and check-ins can arrive out of order: the latest one is the open one. */
async function addCheckIn(tx, permit, person, attempt, { unauthorised = false } = {}) {
  const { db, now } = tx;
  const hasBadClock = clockRefusal({ at: toMs(attempt.at), now, notBefore: permit.approvedAt });
  const inAt = toIso(timeOf(attempt, now));
  const theirs = () => db('checkIns').where({ userId: person.id });
  const laterOnes = theirs().where('inAt', '>', inAt).orderBy('inAt');
  // By a wrong clock this may be the latest after all, so a visit that has ended proves nothing.
  if (hasBadClock) laterOnes.whereNull('outAt');
  const later = attempt.queued && (await laterOnes.first());
  const open = !later && (await theirs().whereNull('outAt').first());
  const reason = 'Checked in elsewhere';
  if (open) await endCheckIn(tx, await permitOfCheckIn(tx, open), open, { at: toMs(inAt), reason });

  const { id, lat, lng, accuracy, queued } = attempt;
  await insertRecord(db, 'checkIns', {
    ...{ id, lat, lng, accuracy, queued, inAt, unauthorised },
    permitId: permit.id,
    version: permit.version,
    userId: person.id,
    companyId: person.companyId,
    byId: tx.user.id,
    claimedAt: attempt.at,
    receivedAt: toIso(now),
    ...(later && { outAt: later.inAt, outReason: reason }),
  });
  auditPermit(tx, 'check_in.added', permit, { subjectId: id, userId: person.id, inAt, unauthorised });
  await touchOccupancy(tx, permit.place);
  touchWithConflicts(tx, permit);
  return id;
}

/** Someone who is checked in already stays so, now under the permit's present version. */
async function renewCheckIn(tx, permit, checkIn) {
  if (checkIn.version !== permit.version || checkIn.unauthorised) {
    await updateRecord(tx.db, 'checkIns', checkIn.id, { version: permit.version, unauthorised: false });
    auditPermit(tx, 'check_in.renewed', permit, { subjectId: checkIn.id, userId: checkIn.userId });
    tx.touch(permit.locationId);
  }
  return checkIn.id;
}

async function admit(tx, attempt) {
  const permit = await loadPermit(tx, attempt.permitId);
  enforce(checkInRefusal({ ...tx, permit, attempt }));

  const person = await findPerson(tx.db, attempt.forUserId ?? tx.user.id);
  const open = openCheckInOf(permit, person.id);
  const id = open ? await renewCheckIn(tx, permit, open) : await addCheckIn(tx, permit, person, attempt);
  if (permit.state === 'approved') {
    const startedAt = permit.startedAt ?? toIso(timeOf(attempt, tx.now));
    await movePermit(tx, permit, { event: 'started', state: 'active', changes: { startedAt } });
  }
  await clearGeofenceWarnings(tx, person);
  return loadCheckIn(tx.db, id);
}

/** The permit and the person that a refused attempt was about, if the sender may speak for that person. */
async function sceneOf(tx, attempt) {
  const permit = await findPermit(tx, attempt.permitId);
  const person = await findPerson(tx.db, attempt.forUserId ?? tx.user.id);
  if (!permit || !person || !seesCompany(tx.user, person.companyId)) return null;
  // A lead who has been replaced since the attempt was queued still knows who went in.
  const leads = [permit, ...permit.versions.map(({ content }) => content)];
  return leads.some((led) => !proxyRefusal({ permit: led, user: tx.user }, person.id))
    ? { permit, person }
    : null;
}

async function raiseAlertsFor(tx, { permit, person }, attempt, refusal, { except } = {}) {
  const findings = refusedCheckInFindings({ ...tx, permit, attempt }, person, refusal);
  for (const found of findings.filter(({ kind }) => kind !== except))
    await raise(tx, { ...found, isEvent: true });
}

/** A device that queued a check-in showed no refusal, so that person may be inside, and must be counted. */
async function recordRefusal(tx, attempt, refusal, { isRepeat }) {
  const scene = await sceneOf(tx, attempt);
  if (!scene) return null;
  const open = openCheckInOf(scene.permit, scene.person.id);
  if (!isRepeat) await raiseAlertsFor(tx, scene, attempt, refusal, { except: attempt.queued && 'no_permit' });
  if (!attempt.queued) return null;

  const id = open?.id ?? (await addCheckIn(tx, scene.permit, scene.person, attempt, { unauthorised: true }));
  await raise(tx, { ...unauthorisedFinding(scene.permit, scene.person, tx.now), isEvent: true });
  return id;
}

export const checkIn = (core, user, attempt) =>
  writeOnce(core, user, {
    kind: 'check-in',
    request: attempt,
    apply: (tx) => admit(tx, attempt),
    onRefused: (tx, refusal, history) => recordRefusal(tx, attempt, refusal, history),
  });

/** An attempt that the app itself refused while offline. Nobody went in, so it only raises its alert. */
export const reportAttempt = (core, user, report) =>
  writeOnce(core, user, {
    kind: 'attempt',
    request: report,
    async apply(tx) {
      const scene = await sceneOf(tx, report);
      if (!scene) throw notFound('permit');
      const attempt = { ...report, queued: true, epoch: scene.permit.epoch };
      const refusal = checkInRefusal({ ...tx, permit: scene.permit, attempt });
      if (refusal) await raiseAlertsFor(tx, scene, attempt, refusal);
      return { id: report.id };
    },
  });
