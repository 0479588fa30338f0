import { useNavigation } from '@react-navigation/native';
import { hasRole, personShortfalls } from '@work-permit/rules';
import { ROLE_LOOK, roleNames } from '../../constants/roles';
import { joinParts } from '../../helpers/text';
import usePlantToday from '../../hooks/admin/usePlantToday';
import usePlant from '../../hooks/session/usePlant';
import RecordCard from '../admin/RecordCard';
import AppText from '../AppText';

const BARRED = { label: 'Barred', icon: 'ban', tone: 'danger' };
const NO_ROLE = { icon: 'person', tone: 'neutral' };

/** What a contractor's worker lacks today for any work at all, such as the site induction. */
function useLacking(person) {
  const kinds = usePlant().settings.externalQualificationKinds;
  const lastDay = usePlantToday();
  if (!person.external || !person.active || !hasRole(person, 'performer')) return [];
  return personShortfalls(person, { company: { id: person.companyId }, kinds, lastDay }).filter(({ item }) =>
    kinds.includes(item),
  );
}

export default function PersonRow({ person, showCompany }) {
  const navigation = useNavigation();
  const lacking = useLacking(person);
  const { icon, tone } = ROLE_LOOK[person.roles[0]] ?? NO_ROLE;
  return (
    <RecordCard
      icon={icon}
      tone={tone}
      title={person.name}
      subtitle={joinParts(
        roleNames(person.roles) || 'No role',
        showCompany ? person.companyName : person.badge,
      )}
      pill={person.barred && BARRED}
      onPress={() => navigation.navigate('Person', { id: person.id })}
    >
      {lacking.map(({ item, message }) => (
        <AppText key={item} variant="small" tone="warning">
          {message}
        </AppText>
      ))}
    </RecordCard>
  );
}
