import { useState } from 'react';
import { joinParts } from '../../helpers/text';
import AppText from '../AppText';
import Button from '../Button';
import SectionHeading from '../SectionHeading';

const FIRST_FEW = 5;

/** The first few of `items` under a heading, and the rest on request. With none, `empty` or nothing at all. */
export default function ShortList({ title, items, empty, renderItem }) {
  const [shown, setShown] = useState(FIRST_FEW);
  if (items.length === 0 && !empty) return null;
  return (
    <>
      <SectionHeading>{joinParts(title, items.length)}</SectionHeading>
      {items.length === 0 && <AppText tone="muted">{empty}</AppText>}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button small kind="plain" label={`Show all ${items.length}`} onPress={() => setShown(Infinity)} />
      )}
    </>
  );
}
