import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import IconRow from '../IconRow';
import StatusPill from '../StatusPill';

export default function NoticeCard({ notice, onPress }) {
  const time = usePlantTime();
  const unread = !notice.readAt;
  const tone = notice.urgent ? 'danger' : 'brand';
  return (
    <Card onPress={unread || notice.permitId ? onPress : undefined}>
      <IconRow
        icon={notice.urgent ? 'warning' : 'notifications'}
        tone={unread ? tone : 'neutral'}
        right={unread && <StatusPill label="New" tone={tone} />}
      >
        <AppText variant={unread ? 'strong' : 'body'}>{notice.message}</AppText>
        <AppText variant="small" tone="muted">
          {joinParts(
            notice.urgent && 'Urgent',
            time.moment(notice.createdAt),
            notice.endedAt && `Ended ${time.recent(notice.endedAt)}`,
          )}
        </AppText>
      </IconRow>
    </Card>
  );
}
