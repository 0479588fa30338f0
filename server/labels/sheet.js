import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { eachInTurn } from '../core/turns.js';
import { BOLD, drawQrCode, MM, REGULAR } from '../printing/pdfParts.js';

const A4 = { width: 210 * MM, height: 297 * MM };

/** Ten to a page, the size of a common sheet of adhesive labels. */
const LABEL = { width: 99.1 * MM, height: 57 * MM, gap: 2.5 * MM, across: 2, down: 5 };
const PADDING = 5 * MM;
const CODE_SIZE = 38 * MM;
const TEXT_WIDTH = LABEL.width - CODE_SIZE - 3 * PADDING;
const SMALLEST_TEXT = 6;

/** Writes text at `top`, as large as fits into `height`, and returns where it ends. */
function writeFitted(pdf, text, { font, size, top, height, colour = 'black' }) {
  const words = text.replace(/\s+/g, ' ');
  const box = { width: TEXT_WIDTH };
  const fits = () =>
    pdf.heightOfString(words, box) <= height &&
    words.split(' ').every((word) => pdf.widthOfString(word) <= TEXT_WIDTH);
  let fitted = size;
  pdf.font(font).fillColor(colour).fontSize(fitted);
  while (fitted > SMALLEST_TEXT && !fits()) pdf.fontSize(--fitted);
  pdf.text(words, CODE_SIZE + 2 * PADDING, top, { ...box, height, ellipsis: true });
  return pdf.y + MM;
}

function drawLabel(pdf, { link, tag, name, where }, caption) {
  pdf
    .roundedRect(0, 0, LABEL.width, LABEL.height, 2 * MM)
    .lineWidth(0.25)
    .stroke('#999999');

  const codeTop = (LABEL.height - CODE_SIZE) / 2;
  drawQrCode(pdf, link, { left: PADDING, top: codeTop, width: CODE_SIZE });
  let top = codeTop - MM;
  if (tag) top = writeFitted(pdf, tag, { font: BOLD, size: 20, top, height: 8.5 * MM });
  top = writeFitted(pdf, name, { font: BOLD, size: tag ? 12 : 16, top, height: (tag ? 16 : 25) * MM });
  writeFitted(pdf, where, { font: REGULAR, size: 9, top, height: 8 * MM, colour: '#333333' });
  writeFitted(pdf, caption, {
    font: REGULAR,
    size: 8,
    top: codeTop + CODE_SIZE - 2.5 * MM,
    height: 7 * MM,
  });
}

/** An A4 PDF of labels, each { link, tag, name, where }, with one `caption` on all. */
export async function labelSheet({ title, labels, caption }) {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: REGULAR,
    autoFirstPage: false,
    info: { Title: title },
  });
  const left = (A4.width - LABEL.across * (LABEL.width + LABEL.gap) + LABEL.gap) / 2;
  const top = (A4.height - LABEL.down * LABEL.height) / 2;

  await eachInTurn(labels.entries(), ([index, label]) => {
    const place = index % (LABEL.across * LABEL.down);
    if (place === 0) pdf.addPage();
    pdf.save();
    pdf.translate(
      left + (place % LABEL.across) * (LABEL.width + LABEL.gap),
      top + Math.floor(place / LABEL.across) * LABEL.height,
    );
    drawLabel(pdf, label, caption);
    pdf.restore();
  });
  pdf.end();
  return buffer(pdf);
}
