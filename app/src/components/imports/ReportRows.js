import { useState } from 'react';
import AppText from '../AppText';
import Button from '../Button';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';

const AT_FIRST = 10;
const EACH_TIME = 50;

/** Rows of a report, a few at a time. `total` may be more than the server has listed. */
export default function ReportRows({ title, rows, total, present }) {
  const [count, setCount] = useState(AT_FIRST);
  return (
    <>
      <MenuGroup title={title}>
        {rows.slice(0, count).map((item) => (
          <MenuRow key={item.row} {...present(item)} />
        ))}
      </MenuGroup>
      {count < rows.length && (
        <Button
          small
          kind="plain"
          icon="chevron-down"
          label={`Show more (${total - count} left)`}
          onPress={() => setCount(count + EACH_TIME)}
        />
      )}
      {count >= rows.length && total > rows.length && (
        <AppText variant="small" tone="muted" center>{`And ${total - rows.length} more.`}</AppText>
      )}
    </>
  );
}
