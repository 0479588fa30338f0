import { useState } from 'react';
import { joinParts, plural } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import IconRow from '../IconRow';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import Safeguards from './Safeguards';
import Signatures from './Signatures';
import Summary from './Summary';

const NOT_IN_FORCE = { label: 'Not in force', icon: 'archive', tone: 'neutral' };

/** The permit's other versions, each readable as it was signed. */
export default function EarlierVersions({ versions }) {
  const time = usePlantTime();
  const [opened, setOpened] = useState(null);

  const fateOf = ({ approvedAt, signatures }) =>
    joinParts(
      approvedAt ? `Approved ${time.recent(approvedAt)}` : 'Never approved',
      plural(signatures.length, 'signature'),
    );
  return (
    <>
      <MenuGroup title="Other versions">
        {[...versions].reverse().map((kept) => (
          <MenuRow
            key={kept.version}
            icon="albums"
            tone="neutral"
            label={`Version ${kept.version}`}
            description={fateOf(kept)}
            onPress={() => setOpened(kept)}
          />
        ))}
      </MenuGroup>
      {opened && (
        <Sheet visible title={`Version ${opened.version}`} onClose={() => setOpened(null)}>
          <Summary content={opened.content} look={NOT_IN_FORCE}>
            <IconRow icon="people">
              {opened.content.performers.map(({ name }) => name).join(', ') || 'No performers'}
            </IconRow>
          </Summary>
          <Signatures signatures={opened.signatures} />
          <Safeguards content={opened.content} />
        </Sheet>
      )}
    </>
  );
}
