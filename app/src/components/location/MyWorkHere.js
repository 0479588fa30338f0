import { useNavigation } from '@react-navigation/native';
import { liesIn } from '@work-permit/rules';
import useMyWork from '../../hooks/work/useMyWork';
import SectionHeading from '../SectionHeading';
import CurrentWork from '../work/CurrentWork';
import WorkCard from '../work/WorkCard';

/** What someone who scans a location's label came for: their own permit there, around it or inside it, ready for check-in. */
export default function MyWorkHere({ place: { id: placeId, ancestors = [] } }) {
  const navigation = useNavigation();
  const { current, today, upcoming } = useMyWork();
  const isHere = (permit) =>
    permit && (liesIn(permit.place, placeId) || ancestors.some(({ id }) => id === permit.locationId));
  const [atHand, ...laterToday] = [current, ...today].filter(isHere);
  const later = [...laterToday, ...upcoming.filter(isHere)];
  if (!atHand && later.length === 0) return null;

  const open = ({ id }) => navigation.navigate('Permit', { id });
  return (
    <>
      <SectionHeading>Your work here</SectionHeading>
      {atHand && <CurrentWork key={atHand.id} permitId={atHand.id} onOpen={() => open(atHand)} />}
      {later.map((permit) => (
        <WorkCard key={permit.id} permit={permit} onPress={() => open(permit)} />
      ))}
    </>
  );
}
