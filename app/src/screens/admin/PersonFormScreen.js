import { rolesOpenTo, userSchema } from '@work-permit/rules';
import FieldPair from '../../components/admin/FieldPair';
import FormSection from '../../components/FormSection';
import RecordChoice from '../../components/admin/RecordChoice';
import RecordForm from '../../components/admin/RecordForm';
import RoleFields from '../../components/people/RoleFields';
import StrandedPermits from '../../components/people/StrandedPermits';
import QueryState from '../../components/QueryState';
import TextField from '../../components/TextField';
import registers from '../../constants/registers';
import useSoleAuthority from '../../hooks/admin/useSoleAuthority';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useDialogs from '../../hooks/ui/useDialogs';

const { companies, people } = registers;

const RENAME_HINT = 'A new name sends their qualifications back to review. Add a new worker as a new person.';

function emailHint(person, typed) {
  return person?.email && !typed.trim()
    ? 'Saving without it signs them out everywhere, and revokes their signing keys.'
    : 'They sign in with it. A crew member without a phone needs none.';
}

function PersonFields({ form, person, warning }) {
  const user = useCurrentUser();
  const { confirm } = useDialogs();
  const { companyId, roles } = form.values;
  const employer = useServerQuery(['company', companyId], () => companies.api.get(companyId));

  async function changeRoles(changes) {
    const strands = warning && roles.includes('area_authority') && !changes.roles.includes('area_authority');
    const question = {
      title: 'Take away the area authority role?',
      message: warning,
      confirmLabel: 'Take it away',
      danger: true,
    };
    if (!strands || (await confirm(question))) form.patch(changes);
  }
  const moveTo = (id, { record }) =>
    changeRoles({ companyId: id, roles: roles.filter((role) => rolesOpenTo(record).includes(role)) });

  return (
    <>
      <FormSection title="The person">
        <TextField
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          hint={person && user.external ? RENAME_HINT : undefined}
          {...form.field('name')}
        />
        {!user.external && (
          <RecordChoice label="Company" register={companies} {...form.field('companyId')} onChange={moveTo} />
        )}
        <TextField
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          hint={emailHint(person, form.values.email)}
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
          {(company) => (
            <RoleFields
              company={company}
              {...form.field('roles')}
              onChange={(next) => changeRoles({ roles: next })}
            />
          )}
        </QueryState>
      </FormSection>
      {person && <StrandedPermits person={person} />}
    </>
  );
}

export default function PersonFormScreen({ navigation, route }) {
  const user = useCurrentUser();
  const { id: personId, role, companyId = user.companyId } = route.params ?? {};
  const { warning } = useSoleAuthority(personId);
  return (
    <RecordForm
      register={{ ...people, retire: { ...people.retire, warning } }}
      schema={userSchema}
      blank={{ name: '', companyId, email: '', phone: '', badge: '', roles: role ? [role] : [] }}
      onCreated={({ id }) => navigation.replace('Person', { id })}
    >
      {(form, person) => <PersonFields form={form} person={person} warning={warning} />}
    </RecordForm>
  );
}
