import AppText from '../../components/AppText';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import EmptyState from '../../components/EmptyState';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
import { RefusalNotice } from '../../components/queue/RefusedItems';
import Screen from '../../components/Screen';
import { QUEUED } from '../../constants/signing';
import { joinParts } from '../../helpers/text';
import useQueue from '../../hooks/queue/useQueue';
import usePlantTime from '../../hooks/ui/usePlantTime';
import { isStuck } from '../../redux/queueSlice';

const ICONS = { signature: 'create', check_in: 'log-in', check_out: 'log-out', stop: 'hand-left' };

export default function QueueScreen({ navigation }) {
  const time = usePlantTime();
  const { waiting, refused, sendNow, sending } = useQueue();
  const isWaiting = waiting.length > 0;

  return (
    <Screen title="Queue">
      <Body
        footer={isWaiting && <Button icon="cloud-upload" label="Send now" busy={sending} onPress={sendNow} />}
      >
        {refused.map((item) => (
          <RefusalNotice key={item.id} items={[item]} />
        ))}
        {waiting.some(isStuck) && (
          <Callout tone="danger" title="The server keeps failing on what is marked Stuck">
            It is still being tried, and does not count yet. Tell the control room, and whoever runs the
            server.
          </Callout>
        )}
        <MenuGroup title={QUEUED}>
          {waiting.map(({ id, kind, title, permitId, permitNumber, body, faults }) => (
            <MenuRow
              key={id}
              icon={ICONS[kind]}
              tone={isStuck({ faults }) ? 'danger' : 'warning'}
              label={title}
              description={joinParts(
                permitNumber,
                time.moment(body.at ?? body.signedAt),
                isStuck({ faults }) && 'Stuck',
              )}
              onPress={() => navigation.navigate('Permit', { id: permitId })}
            />
          ))}
        </MenuGroup>
        {isWaiting && (
          <AppText variant="small" tone="muted">
            These go by themselves, in this order, when the server can be reached. None of them counts until
            then, and a signature or check-in that waits for more than a day is refused.
          </AppText>
        )}
        {!isWaiting && refused.length === 0 && (
          <EmptyState
            icon="cloud-done"
            tone="success"
            title="Nothing is waiting"
            message="Signatures, check-ins, check-outs and stops made without a connection wait here until it is back."
          />
        )}
      </Body>
    </Screen>
  );
}
