import { hasRole } from '@work-permit/rules';
import RecordList from '../../components/admin/RecordList';
import ImportButton from '../../components/imports/ImportButton';
import PersonRow from '../../components/people/PersonRow';
import registers from '../../constants/registers';
import { ROLE_LOOK } from '../../constants/roles';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const ROLE_TABS = ['issuer', 'area_authority', 'safety_officer', 'performer'].map((role) => ({
  key: role,
  label: ROLE_LOOK[role].label,
  params: { role },
  empty: { title: 'Nobody has this role', message: 'An administrator gives it in a person’s form.' },
}));

export default function PeopleScreen() {
  const user = useCurrentUser();
  return (
    <RecordList
      register={registers.people}
      title="People"
      searchLabel="Name, e-mail or badge"
      tabs={ROLE_TABS}
      newRecord={hasRole(user, 'administrator') && {}}
      actions={hasRole(user, 'administrator') && <ImportButton label="Import people" screen="ImportPeople" />}
      renderItem={(person) => <PersonRow showCompany person={person} />}
    />
  );
}
