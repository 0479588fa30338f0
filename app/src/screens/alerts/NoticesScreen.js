import notices from '../../api/notices';
import NoticeCard from '../../components/alerts/NoticeCard';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import usePagedList from '../../hooks/server/usePagedList';
import useServerAction from '../../hooks/server/useServerAction';
import useInbox from '../../hooks/sync/useInbox';

const EMPTY = {
  icon: 'notifications',
  title: 'No notices',
  message: 'News of your permits shows here, such as an approval, a rejection or a suspension.',
};

export default function NoticesScreen({ navigation }) {
  const unread = useInbox().notices;
  const list = usePagedList('notices', notices.list, {}, { live: true });
  const readAll = useServerAction(notices.markRead);
  const readOne = useServerAction(notices.markRead, { quiet: true });

  const open = ({ id, readAt, permitId }) => {
    if (!readAt) readOne.run([id]);
    if (permitId) navigation.navigate('Permit', { id: permitId });
  };
  return (
    <Screen title="Notices">
      <PagedList
        list={list.error && list.items.length === 0 ? { ...list, items: unread } : list}
        header={
          unread.length > 0 && (
            <SectionHeading action={{ label: 'Mark all as read', onPress: () => readAll.run() }}>
              {unread.length} new
            </SectionHeading>
          )
        }
        renderItem={(notice) => <NoticeCard notice={notice} onPress={() => open(notice)} />}
        empty={EMPTY}
      />
    </Screen>
  );
}
