import { useNavigation } from '@react-navigation/native';
import { MUST_LEAVE_LOOK } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import RecordCard from '../admin/RecordCard';
import AppText from '../AppText';
import CountedSection from './CountedSection';

export default function PeopleOnSite({ company, people }) {
  const navigation = useNavigation();
  const time = usePlantTime();
  return (
    <CountedSection
      title={
        people.length > 0 && people.every(({ mustLeave }) => mustLeave) ? 'Still on site' : 'On site now'
      }
      items={people}
      noun="people"
      empty="Nobody is checked in."
      renderItem={(person) => (
        <RecordCard
          key={`${person.permitId} ${person.userId}`}
          icon="person"
          tone={person.mustLeave ? 'danger' : 'info'}
          title={person.name}
          subtitle={joinParts(person.locationName, `In since ${time.recent(person.inAt)}`)}
          pill={person.mustLeave && MUST_LEAVE_LOOK}
          onPress={() => navigation.navigate('Permit', { id: person.permitId })}
        >
          <AppText variant="small" tone="muted">
            {joinParts(person.permitNumber, person.companyId !== company.id && person.companyName)}
          </AppText>
          {person.phone ? <AppText variant="small">{person.phone}</AppText> : null}
        </RecordCard>
      )}
    />
  );
}
