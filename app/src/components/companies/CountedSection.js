import { joinParts } from '../../helpers/text';
import AppText from '../AppText';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';

const FIRST_FEW = 5;

/** `items` under a heading with their count. With none it shows `empty`, or nothing at all. */
export default function CountedSection({ title, items, noun = 'documents', empty, renderItem }) {
  if (items.length === 0 && !empty) return null;
  return (
    <>
      <SectionHeading>{joinParts(title, items.length)}</SectionHeading>
      {items.length === 0 && <AppText tone="muted">{empty}</AppText>}
      <ShortList items={items} first={FIRST_FEW} noun={noun}>
        {renderItem}
      </ShortList>
    </>
  );
}
