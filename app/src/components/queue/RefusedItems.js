import refusalNotice from '../../helpers/refusalNotice';
import useQueue from '../../hooks/queue/useQueue';
import { isPressing } from '../../redux/refusals';
import Callout from '../Callout';

/** Several refusals share one notice, which explains the one that matters most and names the rest. */
export function RefusalNotice({ items }) {
  const { dismiss } = useQueue();
  const main = items.find(({ mayBeInside }) => mayBeInside) ?? items.at(-1);
  const { heading, explanation } = refusalNotice(main);
  const others = items.filter((item) => item !== main).map((item) => `${refusalNotice(item).heading} too.`);
  return (
    <Callout
      tone={items.some(isPressing) ? 'danger' : 'warning'}
      title={heading}
      action={{ label: 'Dismiss', onPress: () => items.forEach(({ id }) => dismiss(id)) }}
    >
      {[explanation, ...others].join('\n')}
    </Callout>
  );
}

/** Queued items that the server refused, on one permit or on all. Each stays until it is put right or dismissed. */
export default function RefusedItems({ permitId }) {
  const items = useQueue().refused.filter((item) => !permitId || item.permitId === permitId);
  return items.length > 0 && <RefusalNotice items={items} />;
}
