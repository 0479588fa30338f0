import { hasRole, REGISTRAR_ROLES } from '@work-permit/rules';
import CompanyPage from '../../components/companies/CompanyPage';
import IconButton from '../../components/IconButton';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import registers from '../../constants/registers';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const { companies } = registers;

/** Without an `id` it shows the user's own company. */
export default function CompanyScreen({ navigation, route }) {
  const user = useCurrentUser();
  const id = route.params?.id ?? user.companyId;
  const stored = useServerQuery([companies.noun, id], () => companies.api.get(id), { live: true });
  const edit = hasRole(user, ...REGISTRAR_ROLES) && (
    <IconButton
      icon="create-outline"
      label="Edit company"
      onPress={() => navigation.navigate(companies.form, { id })}
    />
  );
  return (
    <Screen title={id === user.companyId ? 'My company' : 'Contractor'} actions={edit}>
      <QueryState query={stored}>
        {(company) => <CompanyPage company={company} onRefresh={stored.refetch} />}
      </QueryState>
    </Screen>
  );
}
