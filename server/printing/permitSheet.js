import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { capitalised, gasTestRefusal, STATE_PHRASES, toPlantTime } from '#rules';
import { COLOURS, layoutOf, MARGIN, parts } from './layout.js';
import { BOLD, drawQrCode, MM, REGULAR } from './pdfParts.js';
import { SECTIONS } from './sections.js';
import { whyNotValid } from './validity.js';

const CODE_WIDTH = 27 * MM;

function printTitle(pdf, permit, { plant, now, link }) {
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
  if (!why && gasTestRefusal({ permit, plant, at: now }))
    pdf.fillColor(COLOURS.danger).text('Nobody may go in until a new gas test has passed.', box);
  pdf.y = Math.max(pdf.y, MARGIN + CODE_WIDTH + 3 * MM);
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

  printTitle(pdf, permit, { plant, now, link });
  for (const print of SECTIONS) print(layout, permit, when, plant.settings);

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
