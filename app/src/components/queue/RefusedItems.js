import refusalNotice from '../../helpers/refusalNotice';
import useQueue from '../../hooks/queue/useQueue';
import Callout from '../Callout';

/** Queued items that the server refused, on one permit or on all `except` one. Each stays until it is dismissed. */
export default function RefusedItems({ permitId, except }) {
  const { refused, dismiss } = useQueue();
  return refused
    .filter((item) => (permitId ? item.permitId === permitId : item.permitId !== except))
    .map((item) => {
      const { heading, explanation } = refusalNotice(item);
      return (
        <Callout
          key={item.id}
          tone="danger"
          title={heading}
          action={{ label: 'Dismiss', onPress: () => dismiss(item.id) }}
        >
          {explanation}
        </Callout>
      );
    });
}
