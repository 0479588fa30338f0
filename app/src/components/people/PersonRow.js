import { useNavigation } from '@react-navigation/native';
import { ROLE_LOOK, roleNames } from '../../constants/roles';
import { joinParts } from '../../helpers/text';
import RecordCard from '../admin/RecordCard';

const BARRED = { label: 'Barred', icon: 'ban', tone: 'danger' };
const NO_ROLE = { icon: 'person', tone: 'neutral' };

export default function PersonRow({ person, showCompany }) {
  const navigation = useNavigation();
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
    />
  );
}
