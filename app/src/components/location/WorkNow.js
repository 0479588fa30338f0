import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { tally } from '../../helpers/board';
import { holderIdsOf } from '../../helpers/locationStatus';
import { joinParts, plural } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import { selectBusyRows } from '../../redux/boardSlice';
import WorkSummary from '../board/WorkSummary';
import Card from '../Card';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';
import SectionHeading from '../SectionHeading';
import StatusPill from '../StatusPill';

/** The work under way at a location, and the people who are at it or at a location inside it. */
export default function WorkNow({ row, maxPersons }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  const places = [row, ...useSelector(selectBusyRows).filter((other) => holderIdsOf(other).includes(row.id))];
  const present = tally(places).people;
  const named = places.flatMap((place) =>
    place.permits.flatMap((permit) => permit.people.map((person) => ({ ...person, permit, place }))),
  );

  return (
    <>
      {row.permits.length > 0 && <SectionHeading>Work under way</SectionHeading>}
      {row.permits.map((permit) => (
        <Card
          key={joinParts(permit.id, permit.formerVersion)}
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
        {named.map(({ userId, name, inAt, unauthorised, mustLeave, permit, place }) => (
          <MenuRow
            key={`${permit.id} ${userId}`}
            icon="person"
            tone={mustLeave ? 'danger' : 'info'}
            label={name}
            description={joinParts(
              place !== row && place.name,
              permit.companyName,
              `In since ${time.recent(inAt)}`,
            )}
            right={
              mustLeave && <StatusPill label={unauthorised ? 'Not authorised' : 'Must leave'} tone="danger" />
            }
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
