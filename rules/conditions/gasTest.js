import { goesStaleAt } from '../gas.js';
import { isFinished, openCheckIns } from '../permit.js';
import { timeInWords } from '../plantTime.js';
import { inWords } from '../text.js';
import { finding } from './finding.js';

export default function gasTest(permit, context) {
  const { failedGasTest, place } = permit;
  // A failure is raised once, on the permit that was tested, or else on the stricter work that it stopped.
  const isRaisedHere = failedGasTest?.passedForOtherWork
    ? permit.startedAt && permit.state !== 'handback'
    : failedGasTest?.permitId === permit.id;
  if (isRaisedHere && !isFinished(permit)) {
    return [
      finding('gas_test', 'critical', {
        permit,
        since: failedGasTest.testedAt,
        message: `The gas test for ${permit.number} at ${place.name} failed: ${inWords(failedGasTest.faults)}. ${failedGasTest.passedForOtherWork ? 'This work may not go on' : 'Nobody may work there'}.`,
        remedy: 'Record a gas test that passes.',
      }),
    ];
  }

  const [latest] = permit.gasTests;
  const inside = openCheckIns(permit);
  if (!permit.content.gasTestRequired || !latest || inside.length === 0) return [];
  const staleAt = goesStaleAt(latest, context.plant.settings);
  if (context.now <= staleAt) return [];
  return [
    finding('gas_test', 'warning', {
      permit,
      since: staleAt,
      message: `The gas test for ${permit.number} at ${place.name} ran out at ${timeInWords(staleAt, context)}, and its crew is still inside.`,
      remedy: 'Record a new gas test, or check everyone out.',
    }),
  ];
}
