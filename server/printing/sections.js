import { hasAccepted, missingSteps, openCheckInOf, openCheckIns, pathOf } from '#rules';
import { parts } from './layout.js';

const GAS_TESTS_SHOWN = 8;

const STEP_NAMES = {
  issue: 'Issued',
  area: 'Area authority',
  safety: 'Safety officer',
  accept: 'Accepted',
  close: 'Signed off',
  handback: 'Handed back',
};

const METHOD_NAMES = {
  device_biometrics: 'phone biometrics',
  passkey: 'passkey',
  simulated: 'simulated biometrics (demo)',
};

const bullets = (items) => items.map((item) => `• ${item}`).join('\n');

function conflictLine({ number, typeName, nearness, level, override }) {
  const ruling = override ? 'allowed alongside by a safety officer' : 'must not run at the same time';
  return `${number}, ${typeName}, ${nearness}${level === 'block' ? `: ${ruling}` : ''}`;
}

function printWork({ heading, row }, { content, place, placeChanges, conflicts, stateReason }, when) {
  const { location } = content;
  heading('The work');
  row('Location', parts(location.name, location.tag, pathOf(location)));
  row('Valid', `${when(content.plannedStart)} to ${when(content.plannedEnd)}`);
  row('Allowed hours', place.allowedFrom && `${place.allowedFrom} to ${place.allowedTo}`);
  row('Company', content.company.name);
  row('Issuer', content.issuer?.name);
  row('Description', content.description);
  row('Attachments', content.attachments.map(({ name }) => name).join(', '));
  row('Reason for state', stateReason);

  heading('Hazards and precautions');
  row('At the location', location.hazards.join(', '));
  row('Since signing', placeChanges.join(' '));
  row('Of the work', content.hazards.join(', ') || 'None listed');
  row('Precautions', bullets(content.precautions) || 'None listed');
  row('Conflicting work', bullets(conflicts.map(conflictLine)));
  row('Muster point', location.musterPoint);
  row('In an emergency', content.emergencyInstructions);
}

function printCrew({ heading, row }, permit, when) {
  const { performers, crewLeadId } = permit.content;
  const lineOf = ({ id, name }) => {
    const checkIn = openCheckInOf(permit, id);
    return parts(
      name,
      id === crewLeadId && 'crew lead',
      !hasAccepted(permit, id) && 'has not accepted',
      checkIn && `checked in ${when(checkIn.inAt)}`,
    );
  };
  heading('Crew');
  row('Performers', performers.map(lineOf).join('\n') || 'None listed');
  const others = openCheckIns(permit).filter(({ userId }) => !performers.some(({ id }) => id === userId));
  row('Also checked in', others.map(({ name, inAt }) => parts(name, when(inAt))).join('\n'));
  row('Not cleared', permit.shortfalls.map(({ message }) => message).join('\n'));
}

function printGasTests({ heading, row }, { content: { gasTestRequired }, gasTests, failedGasTest }, when) {
  if (!gasTestRequired && gasTests.length === 0 && !failedGasTest) return;
  heading('Gas tests');
  row(
    'Last test here',
    failedGasTest && `FAILED at ${when(failedGasTest.testedAt)}: ${failedGasTest.faults.join(', ')}`,
  );
  row('Required', gasTestRequired && gasTests.length === 0 && 'No test has been recorded yet.');
  for (const { testedAt, passed, oxygen, lel, h2s, co, instrument, testedByName } of gasTests.slice(
    0,
    GAS_TESTS_SHOWN,
  )) {
    const readings = parts(
      passed ? 'Passed' : 'FAILED',
      `O₂ ${oxygen} %`,
      `LEL ${lel} %`,
      `H₂S ${h2s} ppm`,
      `CO ${co} ppm`,
    );
    row(when(testedAt), `${readings}\n${parts(testedByName, instrument)}`);
  }
  row(
    'Earlier',
    gasTests.length > GAS_TESTS_SHOWN && `${gasTests.length - GAS_TESTS_SHOWN} more in the live permit.`,
  );
}

function printSignatures({ heading, row, signature }, permit, when) {
  heading('Signatures');
  for (const {
    step,
    name,
    forName,
    userId,
    forUserId,
    at,
    method,
    distanceM,
    declared,
    picture,
  } of permit.signatures) {
    const where = distanceM === null ? 'no position' : `${distanceM} m from the location`;
    signature({
      label: STEP_NAMES[step],
      who: forUserId === userId ? name : `${forName}, witnessed by ${name}`,
      facts: [parts(when(at), METHOD_NAMES[method], where), declared.note].filter(Boolean).join('\n'),
      picture,
    });
  }
  for (const step of missingSteps(permit)) row(STEP_NAMES[step], 'Not signed');
}

/** The body of a printed permit. Each takes the layout, the permit and a function that writes an instant. */
export const SECTIONS = [printWork, printCrew, printGasTests, printSignatures];
