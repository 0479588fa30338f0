import { hasRole, supervises } from '@work-permit/rules';
import RecordList from '../../components/admin/RecordList';
import ImportButton from '../../components/imports/ImportButton';
import PersonRow from '../../components/people/PersonRow';
import registers from '../../constants/registers';
import useCurrentUser from '../../hooks/session/useCurrentUser';

export default function RosterScreen({ route }) {
  const companyId = route.params.id;
  const user = useCurrentUser();
  const keepsRoster = hasRole(user, 'administrator') || supervises(user, companyId);
  return (
    <RecordList
      register={registers.people}
      title="Roster"
      searchLabel="Search by name or badge"
      params={{ companyId }}
      emptyMessage="The company’s supervisor and its workers go here."
      newRecord={keepsRoster && { companyId, role: 'performer' }}
      actions={
        keepsRoster && <ImportButton label="Import people" screen="ImportPeople" params={{ id: companyId }} />
      }
      renderItem={(person) => <PersonRow person={person} />}
    />
  );
}
