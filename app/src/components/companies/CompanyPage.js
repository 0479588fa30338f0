import { useNavigation } from '@react-navigation/native';
import { hasRole, REGISTRAR_ROLES, supervises, UNFINISHED_STATES } from '@work-permit/rules';
import permits from '../../api/permits';
import registers from '../../constants/registers';
import usePagedList from '../../hooks/server/usePagedList';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import RecordCard from '../admin/RecordCard';
import HeldDocuments from '../documents/HeldDocuments';
import HistoryCard from '../location/HistoryCard';
import PagedList from '../PagedList';
import QueryState from '../QueryState';
import SectionHeading from '../SectionHeading';
import ExpiringDocuments from './ExpiringDocuments';
import PeopleOnSite from './PeopleOnSite';
import StandingButtons from './StandingButtons';
import StandingCard from './StandingCard';
import Submissions from './Submissions';
import WeeksChart from './WeeksChart';

const { companies, papers } = registers;
const NO_PERMITS = { icon: 'document-text', tone: 'neutral', title: 'No open permits' };

/** A contractor as the plant sees it, and as its own supervisor does. */
export default function CompanyPage({ company, onRefresh }) {
  const { id } = company;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const overview = useServerQuery(['company overview', id], () => companies.api.overview(id), { live: true });
  const open = usePagedList(
    'permits',
    permits.list,
    { companyId: id, state: UNFINISHED_STATES.join() },
    { live: true },
  );
  const isRegistrar = hasRole(user, ...REGISTRAR_ROLES);
  const isKeeper = isRegistrar || supervises(user, id);

  const isSuspended = company.status === 'suspended';

  const onSite = overview.data && <PeopleOnSite company={company} people={overview.data.onSite} />;
  const header = (
    <>
      <StandingCard company={company}>{isRegistrar && <StandingButtons company={company} />}</StandingCard>
      {isSuspended && onSite}
      {isKeeper && (
        <RecordCard
          icon="people"
          title="Roster"
          subtitle="Its people and their qualifications"
          onPress={() => navigation.navigate('Roster', { id })}
        />
      )}
      {user.external && <Submissions companyId={id} />}
      {!isSuspended && onSite}
      <QueryState query={overview}>
        {({ expiring }) => <ExpiringDocuments documents={expiring} canRenew={isKeeper} />}
      </QueryState>
      <HeldDocuments register={papers} holderId={id} readOnly={!isKeeper} />
      {overview.data && <WeeksChart weeks={overview.data.weeks} />}
      <SectionHeading>Open permits</SectionHeading>
    </>
  );

  return (
    <PagedList
      list={{ ...open, refresh: () => Promise.all([onRefresh(), overview.refetch(), open.refresh()]) }}
      header={header}
      renderItem={(permit) => <HistoryCard permit={permit} />}
      empty={NO_PERMITS}
    />
  );
}
