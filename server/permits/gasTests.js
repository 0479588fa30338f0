import { actionRefusal, enforce, gasFaults, inWords, toIso } from '#rules';
import { insertRecord } from '../db/rows.js';
import { suspendAll } from './lifecycle.js';
import { loadPermit } from './load.js';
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

  if (!test.passed) {
    await suspendAll(
      tx,
      (query) => query.where({ locationId }),
      `A gas test here failed: ${inWords(faults)}.`,
    );
  }
  return test;
}
