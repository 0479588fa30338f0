import { recordsById } from '../db/rows.js';

const signaturesIn = (value) =>
  value && typeof value === 'object'
    ? value.strokes
      ? [value]
      : Object.values(value).flatMap(signaturesIn)
    : [];

/** An answer fit to be stored. Timed strokes are biometric data, and are kept with their signature alone. */
export const withoutStrokes = (answer) =>
  JSON.parse(JSON.stringify(answer, (name, value) => (name === 'strokes' ? true : value)));

/** Puts back what `withoutStrokes` took out. */
export async function restoreStrokes(db, answer) {
  const signatures = signaturesIn(answer);
  const stored = await recordsById(
    db,
    'signatures',
    signatures.map(({ id }) => id),
  );
  for (const signature of signatures) signature.strokes = stored.get(signature.id).signed.strokes;
  return answer;
}
