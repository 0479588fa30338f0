import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {
  capitalised,
  hasAccepted,
  missingSteps,
  openCheckInOf,
  pathOf,
  STATE_PHRASES,
  toPlantTime,
  WORKABLE_STATES,
} from '#rules';
import { COLOURS, layoutOf, MARGIN } from './layout.js';
import { BOLD, drawQrCode, MM, REGULAR } from './pdfParts.js';

const CODE_WIDTH = 27 * MM;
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

const parts = (...texts) => texts.filter(Boolean).join(' · ');
const bullets = (items) => items.map((item) => `• ${item}`).join('\n');

function whyNotValid({ state, lapsed, place }) {
  if (!WORKABLE_STATES.includes(state)) return `This permit is ${STATE_PHRASES[state]}`;
  if (lapsed) return 'This permit has run out';
  return place.stop ? 'All work in this area is stopped' : null;
}

function printTitle(pdf, permit, { plant, link }) {
  const codeLeft = pdf.page.width - MARGIN - CODE_WIDTH;
  const box = { width: codeLeft - MARGIN - 5 * MM };
  const why = whyNotValid(permit);
  drawQrCode(pdf, link, { left: codeLeft, top: MARGIN, width: CODE_WIDTH });
  pdf.font(REGULAR).fontSize(7).fillColor(COLOURS.muted);
  pdf.text('Scan for the live permit', codeLeft - 3 * MM, MARGIN + CODE_WIDTH + 1.5 * MM, {
    width: CODE_WIDTH + 6 * MM,
    align: 'center',
  });

  pdf.fontSize(10).text(parts('Permit to work', plant.name), MARGIN, MARGIN, box);
  pdf.font(BOLD).fontSize(24).fillColor(COLOURS.text).text(permit.number, box);
  pdf
    .fontSize(14)
    .fillColor(COLOURS.brand)
    .text(parts(permit.content.type.name, `version ${permit.version}`), box);
  pdf.fontSize(11).fillColor(why ? COLOURS.danger : COLOURS.text);
  pdf.text(
    why ? `Not valid for work. ${why}.` : `${capitalised(STATE_PHRASES[permit.state])} when printed.`,
    box,
  );
  pdf.y = Math.max(pdf.y, MARGIN + CODE_WIDTH + 3 * MM);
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
  row(
    'Conflicting work',
    bullets(
      conflicts.map((other) => `${other.number}, ${other.typeName}, ${other.nearness} (${other.level})`),
    ),
  );
  row('Muster point', location.musterPoint);
  row('In an emergency', content.emergencyInstructions);
}

function printCrew({ heading, row }, permit, when) {
  const { performers, crewLeadId, gasTestRequired } = permit.content;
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

  if (!gasTestRequired && permit.gasTests.length === 0) return;
  heading('Gas tests');
  row('Required', permit.gasTests.length === 0 && 'No test has been recorded yet.');
  for (const { testedAt, passed, oxygen, lel, h2s, co, instrument, testedByName } of permit.gasTests.slice(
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
    permit.gasTests.length > GAS_TESTS_SHOWN &&
      `${permit.gasTests.length - GAS_TESTS_SHOWN} more in the live permit.`,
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

function stampPage(pdf, why) {
  const { width, height } = pdf.page;
  pdf.save().rotate(-50, { origin: [width / 2, height / 2] });
  pdf.font(BOLD).fillColor(COLOURS.danger, 0.28);
  const centred = (text, size, top) =>
    pdf.fontSize(size).text(text, (width - pdf.widthOfString(text)) / 2, top, { lineBreak: false });
  centred('NOT VALID FOR WORK', 60, height / 2 - 50);
  centred(why, 28, height / 2 + 24);
  pdf.restore();
}

/** The A4 sheet to post at the job. `permit` is as its reader may see it. */
export function permitSheet({ permit, plant, now, link }) {
  const margins = { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 6 * MM };
  const pdf = new PDFDocument({
    size: 'A4',
    margins,
    font: REGULAR,
    bufferPages: true,
    info: { Title: permit.number },
  });
  const when = (instant) => Object.values(toPlantTime(instant, plant.utcOffsets)).join(' ');
  const layout = layoutOf(pdf);

  printTitle(pdf, permit, { plant, link });
  for (const print of [printWork, printCrew, printSignatures]) print(layout, permit, when);

  const { count } = pdf.bufferedPageRange();
  const why = whyNotValid(permit);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const footTop = pdf.page.height - MARGIN - 2 * MM;
    const printed = `Printed ${when(now)} (${plant.timeZone}). The live permit decides.`;
    pdf.font(REGULAR).fontSize(7).fillColor(COLOURS.muted, 1);
    pdf.text(parts(permit.number, `page ${page + 1} of ${count}`, printed), MARGIN, footTop, {
      lineBreak: false,
    });
    pdf.text(`Content hash (SHA-256): ${permit.contentHash}`, MARGIN, footTop + 3.5 * MM, {
      lineBreak: false,
    });
    if (why) stampPage(pdf, why);
  }
  pdf.end();
  return buffer(pdf);
}
