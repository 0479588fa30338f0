const getOut = ({ user, person }) =>
  person.id === user.id
    ? 'If you are still there, leave and check out: you are not authorised to work there.'
    : `If ${person.name} is still there, bring them out and check them out: they are not authorised to work there.`;

/** What a person is told when the server refuses something that they had queued, shaped as an urgent notice. */
export default function refusalNotice({ id, title, permitId, permitNumber, refusal, mayBeInside, ...who }) {
  const heading = `${title} on ${permitNumber} was refused`;
  const explanation = mayBeInside ? `${getOut(who)} ${refusal.message}` : refusal.message;
  return { id, permitId, urgent: true, heading, explanation, message: `${heading}. ${explanation}` };
}
