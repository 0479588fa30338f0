import { useState } from 'react';
import TextLink from './TextLink';

/** The first few of `items`, and the rest on request. `children` draws one item, with its key. */
export default function ShortList({ items, first, noun, children }) {
  const [whole, setWhole] = useState(false);
  return (
    <>
      {(whole ? items : items.slice(0, first)).map(children)}
      {items.length > first && (
        <TextLink
          icon={whole ? 'chevron-up' : 'chevron-down'}
          label={whole ? `Show fewer ${noun}` : `Show all ${items.length} ${noun}`}
          onPress={() => setWhole(!whole)}
        />
      )}
    </>
  );
}
