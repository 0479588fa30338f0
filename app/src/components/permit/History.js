import { View } from 'react-native';
import { titleOfEvent } from '../../helpers/permitHistory';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';

function Entry({ permit, event }) {
  const time = usePlantTime();
  const byName = event.byName !== event.personName && event.byName;
  const version = permit.versions.length > 0 && event.version && `version ${event.version}`;
  const [done, received] = [time.moment(event.doneAt), time.moment(event.at)];
  const remark = event.reason ?? event.note;
  return (
    <View>
      <AppText>{titleOfEvent(event)}</AppText>
      <AppText variant="small" tone="muted">
        {joinParts(done, received !== done && `sent ${time.recent(event.at)}`, byName, version)}
      </AppText>
      {event.message ? <AppText variant="small">{event.message}</AppText> : null}
      {remark ? <AppText variant="small">“{remark}”</AppText> : null}
    </View>
  );
}

export default function History({ permit }) {
  return (
    <>
      <SectionHeading>History</SectionHeading>
      <Card role="group" label="History">
        <ShortList items={[...permit.history].reverse()} first={3} noun="events">
          {(event) => <Entry key={event.seq} permit={permit} event={event} />}
        </ShortList>
      </Card>
    </>
  );
}
