const getOut = ({ user, person }) =>
  person.id === user.id
    ? 'You are not authorised to work there. Leave the location and check out.'
    : `${person.name} is not authorised to work there. Bring them out and check them out.`;

/** What a person is told when the server refuses something that they had queued, shaped as an urgent notice. */
export default function refusalNotice({ id, kind, title, permitId, permitNumber, refusal, ...who }) {
  const heading = `${title} on ${permitNumber} was refused`;
  const explanation = kind === 'check_in' ? `${refusal.message} ${getOut(who)}` : refusal.message;
  return { id, permitId, urgent: true, heading, explanation, message: `${heading}. ${explanation}` };
}
