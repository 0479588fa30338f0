import { hasRole } from '@work-permit/rules';
import { useState } from 'react';
import permits from '../../api/permits';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import PagedList from '../../components/PagedList';
import PermitCard from '../../components/permits/PermitCard';
import StateFilter from '../../components/permits/StateFilter';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import { DRAFTER_ROLES } from '../../constants/permitActions';
import usePermitList from '../../hooks/permits/usePermitList';
import useServerQuery from '../../hooks/server/useServerQuery';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useInbox from '../../hooks/sync/useInbox';
import useDebounced from '../../hooks/ui/useDebounced';
import useWide from '../../hooks/ui/useWide';

const EMPTY = {
  waiting: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing is waiting for you',
    message: 'A permit shows here as soon as it needs your signature or your decision.',
  },
  filtered: {
    icon: 'search',
    tone: 'neutral',
    title: 'No permits match',
    message: 'Try another state, or search by number, location, company or person.',
  },
  all: {
    icon: 'document-text',
    tone: 'neutral',
    title: 'No permits yet',
    message: 'A permit is listed here from the moment that it is drafted.',
  },
};

export default function PermitsScreen({ navigation, route: { params } }) {
  const user = useCurrentUser();
  const wide = useWide();
  const { waiting } = useInbox();
  const [view, setView] = useState('waiting');
  const [state, setState] = useState();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const list = usePermitList(view === 'waiting' ? { view } : { state, q });
  const counts = useServerQuery('permit-counts', permits.counts, { live: true, enabled: view === 'all' });

  const show = (nextView) => {
    setView(nextView);
    setState(undefined);
    setTyped('');
  };
  const search = (text) => {
    setView('all');
    setTyped(text);
  };

  const [seenParams, setSeenParams] = useState();
  if (params !== seenParams) {
    setSeenParams(params);
    if (params?.q) {
      show('all');
      setTyped(String(params.q));
    }
  }

  const tabs = [
    { key: 'waiting', label: 'Waiting for me', count: waiting },
    { key: 'all', label: 'All permits' },
  ];
  const header = (
    <>
      <SearchBox value={typed} onChange={search} placeholder="Number, location or person" />
      <UnderlinedTabs tabs={tabs} value={view} onChange={show} />
      {view === 'all' && <StateFilter value={state} counts={counts.data} onChange={setState} />}
      {list.fromDevice && (
        <Callout tone="neutral" icon="cloud-offline">
          Only the permits kept on this device are listed until the connection is back.
        </Callout>
      )}
    </>
  );
  const narrowed = view === 'waiting' ? EMPTY.waiting : (state || q) && EMPTY.filtered;
  const showAll = { label: 'See all permits', kind: 'outlined', onPress: () => show('all') };
  const newPermit = hasRole(user, ...DRAFTER_ROLES) && (
    <Button
      small={wide}
      icon="add"
      label={hasRole(user, 'issuer') ? 'New permit' : 'Request a permit'}
      onPress={() => navigation.navigate('PermitEditor')}
    />
  );

  return (
    <Screen title="Permits" actions={wide && newPermit}>
      <PagedList
        list={list}
        header={header}
        renderItem={(permit) => <PermitCard permit={permit} />}
        empty={narrowed ? { ...narrowed, action: showAll } : EMPTY.all}
        footer={!wide && newPermit}
      />
    </Screen>
  );
}
