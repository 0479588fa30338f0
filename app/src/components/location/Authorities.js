import call from '../../helpers/call';
import { joinParts } from '../../helpers/text';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';

/** A contractor is sent no `people`, so only `ids` tells whether an authority has been named. */
export default function Authorities({ ids, people, originOf, whenNone }) {
  return (
    <MenuGroup title="Area authority">
      {people.map(({ id, name, phone }) => (
        <MenuRow
          key={id}
          icon={phone ? 'call' : 'key'}
          tone="info"
          label={name}
          description={joinParts(phone, originOf?.(id))}
          onPress={phone ? () => call(phone) : undefined}
        />
      ))}
      {ids.length === 0 && (
        <MenuRow icon="alert-circle" tone="warning" label="Nobody yet" description={whenNone} />
      )}
    </MenuGroup>
  );
}
