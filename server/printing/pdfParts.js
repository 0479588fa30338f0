import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import QRCode from 'qrcode';

// Given a path, PDFKit would parse the font anew for each document.
const openFont = (name) =>
  openSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));

// PDF's built-in fonts have no Greek, no Cyrillic and few accents.
export const REGULAR = openFont('DejaVuSansCondensed');
export const BOLD = openFont('DejaVuSansCondensed-Bold');

export const MM = 72 / 25.4;

/** Each run of dark squares is one rectangle, and all are filled at once, so that no seams show between them. */
export function drawQrCode(pdf, link, { left, top, width }) {
  const { size, data } = QRCode.create(link, { errorCorrectionLevel: 'Q' }).modules;
  const runs = Array.from({ length: size }, (_, y) => {
    const row = data.subarray(y * size, (y + 1) * size).join('');
    return [...row.matchAll(/1+/g)].map((run) => `${run.index} ${y} ${run[0].length} 1 re`);
  });
  pdf
    .save()
    .translate(left, top)
    .scale(width / size);
  pdf.addContent(runs.flat().join('\n')).fill('black').restore();
}
