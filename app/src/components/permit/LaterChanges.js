import Callout from '../Callout';

/** What has changed around a permit since its content was fixed. It holds for the work, although nobody signed it. */
export default function LaterChanges({ permit: { placeChanges, typeChanges } }) {
  const changes = [...placeChanges, ...typeChanges];
  return (
    changes.length > 0 && (
      <Callout tone="warning" title="Changed since this was submitted">
        {changes.join('\n')}
      </Callout>
    )
  );
}
