/** What the device made itself has no time, and is the latest word. */
const timeOf = ({ createdAt, deliveredAt = createdAt }) =>
  deliveredAt ? Date.parse(deliveredAt) : Number.MAX_SAFE_INTEGER;

/** An order to get out. It shows above everything else. */
export const isOrder = ({ urgent, kind }) => Boolean(urgent) && ['muster', 'leave'].includes(kind);

// The order for the place where the person is checked in names its permit.
const rankOf = (push) => (isOrder(push) ? 1 + 2 * (push.kind === 'muster') + Boolean(push.permitId) : 0);

/** An order, or else the latest urgent notice or critical alert. Of two from one event it is the notice. */
export default function mostPressing(pushes) {
  const [latest = pushes[0]] = pushes
    .filter(({ urgent, severity }) => urgent || severity === 'critical')
    .sort((a, b) => rankOf(b) - rankOf(a) || timeOf(b) - timeOf(a) || Boolean(b.urgent) - Boolean(a.urgent));
  return latest;
}
