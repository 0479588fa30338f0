import { hasAccepted, missingSteps, openCheckInOf, openCheckIns, pathOf, safeguardsOf } from '#rules';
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

function printWork({ heading, row }, permit, when, settings) {
  const { content, place, placeChanges, typeChanges, conflicts, stateReason } = permit;
  const { location } = content;
  const { musterPoint, emergencyInstructions } = safeguardsOf(permit, settings);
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
  row('Since signing', [...placeChanges, ...typeChanges].join(' '));
  row('Of the work', content.hazards.join(', ') || 'None listed');
  row('Precautions', bullets(content.precautions) || 'None listed');
  row('Conflicting work', bullets(conflicts.map(conflictLine)));
  row('Muster point', musterPoint);
  row('In an emergency', emergencyInstructions);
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

function printGasTests({ heading, row }, { demands: { gasTestRequired }, gasTests, failedGasTest }, when) {
  if (!gasTestRequired && gasTests.length === 0 && !failedGasTest) return;
  heading('Gas tests');
  row(
    'Stopped by',
    failedGasTest &&
      `FAILED at ${failedGasTest.locationName}, ${when(failedGasTest.testedAt)}: ${failedGasTest.faults.join(', ')}`,
  );
  row('Required', gasTestRequired && gasTests.length === 0 && 'No test has been recorded yet.');
  for (const {
    testedAt,
    passed,
    oxygen,
    lel,
    h2s,
    co,
    instrument,
    testedByName,
    locationName,
  } of gasTests.slice(0, GAS_TESTS_SHOWN)) {
    const readings = parts(
      passed ? 'Passed' : 'FAILED',
      `O₂ ${oxygen} %`,
      `LEL ${lel} %`,
      `H₂S ${h2s} ppm`,
      `CO ${co} ppm`,
    );
    row(when(testedAt), `${readings}\n${parts(locationName, testedByName, instrument)}`);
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

/** The body of a printed permit. Each takes the layout, the permit, a function that writes an instant, and the plant's settings. */
export const SECTIONS = [printWork, printCrew, printGasTests, printSignatures];
