import { useNavigation } from '@react-navigation/native';
import plant from '../../api/plant';
import useServerQuery from '../../hooks/server/useServerQuery';
import MenuGroup from '../MenuGroup';
import MenuRow from '../MenuRow';

const FORMS = {
  location: 'AdminLocation',
  permit_type: 'AdminPermitType',
  location_authority: 'AdminLocations',
  qualification: 'AdminQualification',
};

/** What an administrator must still add before the plant can issue its first permit. */
export default function NextSteps() {
  const navigation = useNavigation();
  const steps = useServerQuery('readiness', plant.readiness).data?.steps ?? [];
  const left = steps.filter((step) => !step.done);
  // The steps without a form of their own are named after the role that someone must be given.
  const open = (key) =>
    FORMS[key] ? navigation.navigate(FORMS[key]) : navigation.navigate('AdminUser', { role: key });

  return (
    <MenuGroup title={`Before the first permit · ${steps.length - left.length} of ${steps.length} done`}>
      {left.map(({ key, title, hint }) => (
        <MenuRow key={key} icon="add" label={title} description={hint} onPress={() => open(key)} />
      ))}
    </MenuGroup>
  );
}
