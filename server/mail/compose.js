import { timeInWords } from '#rules';

/** One message from all the letters that wait for a person: urgent ones first, and a repeated one only once. */
export function composeMessage(letters, context, publicUrl) {
  const distinct = [...new Map(letters.map((letter) => [letter.text, letter])).values()].sort(
    (a, b) => b.urgent - a.urgent,
  );
  const paragraphOf = ({ subject, text, page, createdAt }) =>
    [
      `${subject} (${timeInWords(createdAt, context)})`,
      text,
      page && publicUrl && new URL(`/app/${page}`, publicUrl),
    ]
      .filter(Boolean)
      .join('\n');

  return {
    subject: distinct[0].subject + (distinct.length > 1 ? `, and ${distinct.length - 1} more` : ''),
    text: `${distinct.map(paragraphOf).join('\n\n')}\n\n-- \nWork Permit, ${context.plant.name}\n`,
  };
}
