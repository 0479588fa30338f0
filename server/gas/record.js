import {
  actionRefusal,
  contentInForce,
  enforce,
  failureInWords,
  gasEffect,
  gasFaults,
  gasTesterRefusal,
  isPlannedWork,
  isUnderWay,
  openCheckIns,
  toIso,
} from '#rules';
import { found } from '../access/visibility.js';
import { loadSites } from '../board/sites.js';
import { busyNear } from '../conflicts/neighbours.js';
import { insertRecord } from '../db/rows.js';
import { loadPlace } from '../locations/places.js';
import { endOrders, notify } from '../notices/notify.js';
import { loadPermit } from '../permits/load.js';
import { suspend } from '../permits/stopping.js';
import { auditPermit } from '../permits/transition.js';

// A test is taken for a `subject`, which is { permitId } or { locationId }.

async function loadSubject(scope, { permitId, locationId }) {
  if (permitId) {
    const permit = await loadPermit(scope, permitId);
    enforce(actionRefusal('gas_test', { ...scope, permit }));
    return { permit, place: permit.place };
  }
  const place = found(await loadPlace(scope.db, locationId), 'location');
  enforce(gasTesterRefusal(scope.user, place));
  return { place };
}

/** Judges readings, and finds the work that they reach, as [{ permit, stops, faults }]. */
async function judge(scope, { permit, place }, readings) {
  const { settings } = scope.plant;
  const faults = gasFaults(readings, settings, permit?.demands);
  const test = { ...readings, faults, passed: faults.length === 0, locationId: place.id };
  const nearIds = await busyNear(scope, [place]);
  const reached = (await loadSites(scope, nearIds))
    .flatMap(({ permits }) => permits)
    .filter((work) => isPlannedWork(work) || isUnderWay(work))
    .map((work) => ({ permit: work, ...gasEffect({ ...test, place }, work, settings) }))
    .filter((effect) => effect.faults);
  return { test, nearIds, reached };
}

/** What these readings would do, for the sheet to say before they are recorded. */
export async function previewGasTest(scope, subject, readings) {
  const { test, reached } = await judge(scope, await loadSubject(scope, subject), readings);
  const work = reached.map(({ permit, stops }) => ({
    permitId: permit.id,
    number: permit.number,
    typeName: contentInForce(permit).type.name,
    locationName: permit.place.name,
    headcount: openCheckIns(permit).length,
    stops,
  }));
  return { passed: test.passed, faults: test.faults, work };
}

export async function recordGasTest(tx, subject, readings) {
  const { permit, place } = await loadSubject(tx, subject);
  const { test, nearIds, reached } = await judge(tx, { permit, place }, readings);
  const record = await insertRecord(tx.db, 'gasTests', {
    ...test,
    permitId: permit?.id,
    testedAt: toIso(tx.now),
    testedById: tx.user.id,
    testedByName: tx.user.name,
    revision: tx.revision,
  });
  const [type, details] = [
    `gas_test.${test.passed ? 'passed' : 'failed'}`,
    { subjectId: record.id, ...readings },
  ];
  if (permit) auditPermit(tx, type, permit, details);
  else tx.audit(type, details);
  tx.touch(place.id, ...nearIds);
  await endOrders(tx, [place.id]);

  for (const { permit: work, faults } of reached.filter(({ stops }) => stops)) {
    const reason = failureInWords({ locationName: place.name, faults });
    if (work.id !== permit?.id)
      auditPermit(tx, 'gas_test.stopped_work', work, { subjectId: record.id, reason });
    if (work.state === 'active') await suspend(tx, await loadPermit(tx, work.id), reason);
    if (work.state === 'approved') {
      const news = {
        permitId: work.id,
        orderAboutId: place.id,
        message: `Do not start ${work.number}. ${reason}`,
      };
      notify(tx, [work.issuerId, ...work.performerIds], { ...news, urgent: true });
    }
  }
  return record;
}
