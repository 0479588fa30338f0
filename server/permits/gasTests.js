import { actionRefusal, enforce, gasFaults, inWords, toIso } from '#rules';
import { insertRecord } from '../db/rows.js';
import { suspend } from './lifecycle.js';
import { findPermit, loadPermit } from './load.js';
import { auditPermit } from './transition.js';

export async function recordGasTest(tx, permitId, readings) {
  const permit = await loadPermit(tx, permitId);
  enforce(actionRefusal('gas_test', { ...tx, permit }));

  const { locationId } = permit;
  const faults = gasFaults(readings, tx.plant.settings, permit.content.type);
  const test = await insertRecord(tx.db, 'gasTests', {
    ...readings,
    permitId,
    locationId,
    faults,
    passed: faults.length === 0,
    testedAt: toIso(tx.now),
    testedById: tx.user.id,
    testedByName: tx.user.name,
    revision: tx.revision,
  });
  auditPermit(tx, test.passed ? 'gas_test.passed' : 'gas_test.failed', permit, {
    subjectId: test.id,
    ...readings,
  });
  tx.touch(locationId);

  for (const id of await tx.db('permits').where({ locationId, state: 'active' }).pluck('id')) {
    const work = await findPermit(tx, id);
    if (work.failedGasTest)
      await suspend(tx, work, `A gas test here failed: ${inWords(work.failedGasTest.faults)}.`);
  }
  return test;
}
