import { useState } from 'react';
import alerts from '../../api/alerts';
import AlertCard from '../../components/alerts/AlertCard';
import ResolveEnded, { endedAmong } from '../../components/alerts/ResolveEnded';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import UnderlinedTabs from '../../components/UnderlinedTabs';
import usePagedList from '../../hooks/server/usePagedList';
import useInbox from '../../hooks/sync/useInbox';

const EMPTY = {
  open: {
    icon: 'shield-checkmark',
    tone: 'success',
    title: 'No open alerts',
    message: 'An alert shows here as soon as the conditions of a permit or a location are broken.',
  },
  resolved: {
    icon: 'checkmark-done',
    tone: 'neutral',
    title: 'No resolved alerts',
    message: 'Resolved alerts are kept here, with their notes.',
  },
};

export default function AlertsScreen() {
  const [tab, setTab] = useState('open');
  const inbox = useInbox();
  const unresolved = usePagedList('alerts', alerts.list, { state: 'unresolved' }, { live: true });
  const resolved = usePagedList(
    'alerts',
    alerts.list,
    { state: 'resolved' },
    { live: true, enabled: tab === 'resolved' },
  );
  // The alerts addressed to this person are kept on the device, so those can be read offline.
  const open =
    unresolved.error && unresolved.items.length === 0 ? { ...unresolved, items: inbox.alerts } : unresolved;

  const ended = tab === 'open' ? endedAmong(open.items) : [];
  const liveFirst = [...open.items].sort((a, b) => Boolean(a.endedAt) - Boolean(b.endedAt));

  const tabs = [
    { key: 'open', label: 'Open', count: open.hasMore ? `${open.items.length}+` : open.items.length },
    { key: 'resolved', label: 'Resolved' },
  ];
  return (
    <Screen title="Alerts">
      <PagedList
        list={tab === 'open' ? { ...open, items: liveFirst } : resolved}
        header={<UnderlinedTabs tabs={tabs} value={tab} onChange={setTab} />}
        renderItem={(alert) => <AlertCard alert={alert} showPlace />}
        empty={EMPTY[tab]}
        footer={ended.length > 1 && <ResolveEnded alerts={ended} />}
      />
    </Screen>
  );
}
