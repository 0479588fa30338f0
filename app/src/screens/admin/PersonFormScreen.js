import { rolesOpenTo, userSchema } from '@work-permit/rules';
import FieldPair from '../../components/admin/FieldPair';
import FormSection from '../../components/FormSection';
import RecordChoice from '../../components/admin/RecordChoice';
import RecordForm from '../../components/admin/RecordForm';
import RoleFields from '../../components/people/RoleFields';
import QueryState from '../../components/QueryState';
import TextField from '../../components/TextField';
import registers from '../../constants/registers';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const { companies, people } = registers;

function PersonFields({ form }) {
  const user = useCurrentUser();
  const { companyId, roles } = form.values;
  const employer = useServerQuery(['company', companyId], () => companies.api.get(companyId));
  const moveTo = (id, { record }) =>
    form.patch({ companyId: id, roles: roles.filter((role) => rolesOpenTo(record).includes(role)) });

  return (
    <>
      <FormSection title="The person">
        <TextField label="Name" autoCapitalize="words" autoComplete="off" {...form.field('name')} />
        {!user.external && (
          <RecordChoice label="Company" register={companies} {...form.field('companyId')} onChange={moveTo} />
        )}
        <TextField
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          hint="They sign in with it. A crew member without a phone needs none."
          {...form.field('email')}
        />
        <FieldPair>
          <TextField label="Phone" inputMode="tel" hint="Optional." {...form.field('phone')} />
          <TextField label="Badge" autoCapitalize="characters" hint="Optional." {...form.field('badge')} />
        </FieldPair>
      </FormSection>
      <FormSection
        title="Roles"
        subtitle="One person may hold several, but each approval of a permit needs someone else."
      >
        <QueryState query={employer}>
          {(company) => <RoleFields company={company} {...form.field('roles')} />}
        </QueryState>
      </FormSection>
    </>
  );
}

export default function PersonFormScreen({ navigation, route }) {
  const user = useCurrentUser();
  const { role, companyId = user.companyId } = route.params ?? {};
  return (
    <RecordForm
      register={people}
      schema={userSchema}
      blank={{ name: '', companyId, email: '', phone: '', badge: '', roles: role ? [role] : [] }}
      onCreated={({ id }) => navigation.replace('Person', { id })}
    >
      {(form) => <PersonFields form={form} />}
    </RecordForm>
  );
}
