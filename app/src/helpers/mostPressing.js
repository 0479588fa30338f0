/** What the device made itself has no time, and is the latest word. */
const timeOf = ({ createdAt }) => (createdAt ? Date.parse(createdAt) : Number.MAX_SAFE_INTEGER);

/** The latest urgent notice or critical alert. Of two from one event it is the notice, which says what to do. */
export default function mostPressing(pushes) {
  const [latest = pushes[0]] = pushes
    .filter(({ urgent, severity }) => urgent || severity === 'critical')
    .sort((a, b) => timeOf(b) - timeOf(a) || Boolean(b.urgent) - Boolean(a.urgent));
  return latest;
}
