import Callout from '../Callout';

export default function Shortfalls({ shortfalls }) {
  if (shortfalls.length === 0) return null;
  const remedy = shortfalls.some(({ userId }) => userId)
    ? 'Change the crew, or have a safety officer record what is missing.'
    : 'A safety officer or an administrator can put this right.';
  return (
    <Callout tone="danger" icon="ribbon" title="Not cleared for this work">
      {[...shortfalls.map(({ message }) => message), remedy].join('\n')}
    </Callout>
  );
}
