import { BOLD, MM, REGULAR } from './pdfParts.js';

export const MARGIN = 15 * MM;
export const COLOURS = {
  text: '#111827',
  muted: '#4B5563',
  rule: '#D1D5DB',
  brand: '#C2410C',
  danger: '#B91C1C',
  ink: '#1E3A8A',
};

export const parts = (...texts) => texts.filter(Boolean).join(' · ');

const LABEL_WIDTH = 34 * MM;
const SIGNATURE = { width: 42 * MM, height: 11 * MM };

/** The few kinds of block that a printed permit is made of. Each starts a new page when it wouldn't fit. */
export function layoutOf(pdf) {
  const width = pdf.page.width - 2 * MARGIN;
  const body = (font = REGULAR, colour = COLOURS.text) => pdf.font(font).fontSize(9.5).fillColor(colour);
  const makeRoom = (height) => pdf.y + height > pdf.page.maxY() && pdf.addPage();

  return {
    heading(text) {
      makeRoom(22 * MM);
      pdf.y += 3.5 * MM;
      body(BOLD, COLOURS.brand).text(text.toUpperCase(), MARGIN, pdf.y, { characterSpacing: 0.5 });
      pdf
        .moveTo(MARGIN, pdf.y + 1)
        .lineTo(MARGIN + width, pdf.y + 1)
        .lineWidth(0.5)
        .stroke(COLOURS.rule);
      pdf.y += 2 * MM;
    },

    /** A label with its value beside it. An empty value prints nothing. */
    row(label, value) {
      if (!value) return;
      makeRoom(8 * MM);
      const top = pdf.y;
      body(REGULAR, COLOURS.muted).text(label, MARGIN, top, {
        width: LABEL_WIDTH - 2 * MM,
        height: 5 * MM,
        ellipsis: true,
      });
      body().text(value.replace(/\r\n?/g, '\n').replaceAll('\t', ' '), MARGIN + LABEL_WIDTH, top, {
        width: width - LABEL_WIDTH,
      });
      pdf.y += 0.8 * MM;
    },

    signature({ label, who, facts, picture }) {
      const box = { width: width - LABEL_WIDTH - SIGNATURE.width - 3 * MM };
      makeRoom(Math.max(SIGNATURE.height, body().heightOfString(`${who}\n${facts}`, box)) + 2 * MM);
      const top = pdf.y;
      const scale = Math.min(SIGNATURE.width / picture.width, SIGNATURE.height / picture.height);
      pdf
        .save()
        .translate(MARGIN + width - SIGNATURE.width, top)
        .scale(scale);
      pdf
        .path(picture.path)
        .lineWidth(0.9 / scale)
        .lineCap('round')
        .lineJoin('round')
        .stroke(COLOURS.ink)
        .restore();

      body(REGULAR, COLOURS.muted).text(label, MARGIN, top);
      body(BOLD).text(who, MARGIN + LABEL_WIDTH, top, box);
      body(REGULAR, COLOURS.muted).fontSize(8.5).text(facts, box);
      pdf.y = Math.max(pdf.y, top + SIGNATURE.height) + 1.5 * MM;
    },
  };
}
