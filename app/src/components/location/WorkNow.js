import { useNavigation } from '@react-navigation/native';
import { tally } from '../../helpers/board';
import { joinParts, plural } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import WorkSummary from '../board/WorkSummary';
import Card from '../Card';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';
import SectionHeading from '../SectionHeading';
import StatusPill from '../StatusPill';

/** The work under way at a location and the people present, from its board row. */
export default function WorkNow({ row, maxPersons }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  const present = tally([row]).people;
  const named = row.permits.flatMap((permit) => permit.people.map((person) => ({ ...person, permit })));

  return (
    <>
      {row.permits.length > 0 && <SectionHeading>Work under way</SectionHeading>}
      {row.permits.map((permit) => (
        <Card
          key={permit.id}
          label={joinParts(permit.number, permit.typeName)}
          onPress={permit.own ? () => navigation.navigate('Permit', { id: permit.id }) : undefined}
        >
          <WorkSummary permit={permit} />
        </Card>
      ))}

      <MenuGroup
        title={joinParts(
          'People present',
          present > 0 && (maxPersons ? `${present} of ${maxPersons}` : present),
        )}
      >
        {named.map(({ userId, name, inAt, unauthorised, permit }) => (
          <MenuRow
            key={`${permit.id} ${userId}`}
            icon="person"
            tone={unauthorised ? 'danger' : 'info'}
            label={name}
            description={joinParts(permit.companyName, `In since ${time.recent(inAt)}`)}
            right={unauthorised && <StatusPill label="Not authorised" tone="danger" />}
          />
        ))}
        {present > named.length && (
          <MenuRow
            icon="people"
            tone="neutral"
            label={`${plural(present - named.length, 'person', 'people')} from other companies`}
          />
        )}
        {present === 0 && <MenuRow icon="people" tone="neutral" label="Nobody is checked in" />}
      </MenuGroup>
    </>
  );
}
