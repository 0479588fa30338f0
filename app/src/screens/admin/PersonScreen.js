import { hasRole, REGISTRAR_ROLES, supervises } from '@work-permit/rules';
import Body from '../../components/Body';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import HeldDocuments from '../../components/documents/HeldDocuments';
import IconButton from '../../components/IconButton';
import IconRow from '../../components/IconRow';
import PersonCard from '../../components/more/PersonCard';
import BarButton from '../../components/people/BarButton';
import SignInAccess from '../../components/people/SignInAccess';
import StrandedPermits from '../../components/people/StrandedPermits';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import registers from '../../constants/registers';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';

const { people, qualifications } = registers;

const PARTICULARS = [
  { name: 'email', icon: 'mail', label: 'E-mail' },
  { name: 'phone', icon: 'call', label: 'Phone' },
  { name: 'badge', icon: 'id-card', label: 'Badge' },
];

function PersonDetails({ person, user }) {
  const particulars = PARTICULARS.filter(({ name }) => person[name]);
  return (
    <>
      <PersonCard user={person} />
      {!person.active && (
        <Callout tone="warning" icon="archive" title={people.retire.state}>
          {people.retire.effect}
        </Callout>
      )}
      <StrandedPermits person={person} />
      {person.barred && (
        <Callout tone="danger" icon="ban" title="Barred from the plant">
          {person.barredReason}
        </Callout>
      )}
      {particulars.length > 0 && (
        <Card>
          {particulars.map(({ name, ...row }) => (
            <IconRow key={name} {...row}>
              {person[name]}
            </IconRow>
          ))}
        </Card>
      )}
      {hasRole(user, 'administrator') && person.active && <SignInAccess person={person} />}
      <HeldDocuments register={qualifications} holderId={person.id} />
      {hasRole(user, ...REGISTRAR_ROLES) && <BarButton person={person} />}
    </>
  );
}

export default function PersonScreen({ navigation, route }) {
  const { id } = route.params;
  const user = useCurrentUser();
  const stored = useServerQuery([people.noun, id], () => people.api.get(id), { live: true });
  const edit = (hasRole(user, 'administrator') || supervises(user, stored.data?.companyId)) && (
    <IconButton
      icon="create-outline"
      label="Edit person"
      onPress={() => navigation.navigate(people.form, { id })}
    />
  );
  return (
    <Screen title="Person" actions={edit}>
      <QueryState query={stored}>
        {(person) => (
          <Body onRefresh={stored.refetch}>
            <PersonDetails person={person} user={user} />
          </Body>
        )}
      </QueryState>
    </Screen>
  );
}
