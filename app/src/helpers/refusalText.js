const LEAVE = 'You are not authorised to work there. Leave the location and check out.';

/** What a person is told when the server refuses something that they had queued. */
export default function refusalText({ kind, title, permitNumber, refusal }) {
  return {
    title: `${title} on ${permitNumber} was refused`,
    explanation: kind === 'check_in' ? `${refusal.message} ${LEAVE}` : refusal.message,
  };
}
