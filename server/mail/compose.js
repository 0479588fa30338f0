import { timeInWords } from '#rules';

const LONGEST_SUBJECT = 160;

const clipped = (text) =>
  [...text].length > LONGEST_SUBJECT ? `${[...text].slice(0, LONGEST_SUBJECT).join('')}…` : text;

const weightOf = ({ urgent, endedAt }) => (endedAt ? -1 : Number(urgent));

/** One message from all the letters that wait for a person: urgent ones first, and a repeated one only once. */
export function composeMessage(letters, context, publicUrl) {
  const distinct = [
    ...new Map(letters.map((letter) => [letter.text || letter.subject, letter])).values(),
  ].sort((a, b) => weightOf(b) - weightOf(a));
  const headingOf = ({ subject, endedAt }) =>
    endedAt ? `[Ended ${timeInWords(endedAt, context)}] ${subject}` : subject;
  const paragraphOf = (letter) =>
    [
      `${headingOf(letter)} (${timeInWords(letter.createdAt, context)})`,
      letter.text,
      letter.page && publicUrl && new URL(`/app/${letter.page}`, publicUrl),
    ]
      .filter(Boolean)
      .join('\n');

  return {
    subject:
      clipped(headingOf(distinct[0])) + (distinct.length > 1 ? ` (and ${distinct.length - 1} more)` : ''),
    text: `${distinct.map(paragraphOf).join('\n\n')}\n\n-- \nWork Permit, ${context.plant.name}\n`,
  };
}
