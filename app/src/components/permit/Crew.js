import {
  checkOutRefusal,
  hasAccepted,
  openCheckInOf,
  openCheckIns,
  reasonToLeave,
  WORKABLE_STATES,
} from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/theme/metrics';
import { MUST_LEAVE_LOOK } from '../../constants/permits';
import { QUEUED } from '../../constants/signing';
import { joinParts } from '../../helpers/text';
import useRuleContext from '../../hooks/presence/useRuleContext';
import useDialogs from '../../hooks/ui/useDialogs';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconBadge from '../IconBadge';
import SectionHeading from '../SectionHeading';
import ShortList from '../ShortList';
import TrailedRow from '../TrailedRow';

function insideStatus(permit, checkIn, { time, ...context }) {
  const since = `Inside since ${time.recent(checkIn.inAt)}`;
  if (checkIn.unauthorised)
    return { icon: 'warning', tone: 'danger', text: joinParts('Not authorised', since) };
  if (checkIn.unconfirmed) return { icon: 'hourglass', tone: 'warning', text: joinParts('Check-in', QUEUED) };
  return reasonToLeave(permit, checkIn, context)
    ? { ...MUST_LEAVE_LOOK, text: joinParts(MUST_LEAVE_LOOK.label, since) }
    : { icon: 'log-in', tone: 'success', text: since };
}

function outsideStatus(permit, userId, time) {
  const last = permit.checkIns.findLast((checkIn) => checkIn.userId === userId);
  if (last?.outUnconfirmed)
    return { icon: 'hourglass', tone: 'warning', text: joinParts('Check-out', QUEUED) };
  if (permit.shortfalls.some((shortfall) => shortfall.userId === userId)) {
    return { icon: 'ribbon', tone: 'danger', text: 'Not cleared to check in' };
  }
  if (last) return { icon: 'log-out', text: `Left ${time.recent(last.outAt)}` };
  if (!WORKABLE_STATES.includes(permit.state)) return { icon: 'person' };
  return { icon: 'person', text: hasAccepted(permit, userId) ? 'Accepted, not checked in' : 'Yet to accept' };
}

function Member({ permit, member: { id, name, checkIn }, onCheckOut }) {
  const context = useRuleContext();
  const time = usePlantTime();
  const { icon, tone, text } = checkIn
    ? insideStatus(permit, checkIn, { ...context, time })
    : outsideStatus(permit, id, time);
  const isMineToEnd =
    checkIn &&
    id !== context.user.id &&
    checkOutRefusal({ ...context, permit, checkIn })?.code !== 'forbidden';
  const checkOut = isMineToEnd && (
    <Button
      small
      kind="plain"
      label="Check out"
      accessibilityLabel={`Check out ${name}`}
      onPress={() => onCheckOut(checkIn)}
      style={styles.checkOut}
    />
  );
  return (
    <TrailedRow role="listitem" least={150} trailing={checkOut}>
      <IconBadge name={icon} tone={tone ?? 'neutral'} size={36} />
      <View style={layout.fill}>
        <AppText variant="strong">{id === permit.crewLeadId ? `${name} (crew lead)` : name}</AppText>
        {text ? (
          <AppText variant="small" tone={tone ?? 'muted'}>
            {text}
          </AppText>
        ) : null}
      </View>
    </TrailedRow>
  );
}

/** The performers, and anyone else who is inside, with those inside first. */
export default function Crew({ permit, presence }) {
  const { askReason } = useDialogs();
  const inside = openCheckIns(permit);
  const members = [
    ...inside.map((checkIn) => ({ id: checkIn.userId ?? checkIn.id, name: checkIn.name, checkIn })),
    ...permit.content.performers.filter(({ id }) => !openCheckInOf(permit, id)),
  ];

  const askToCheckOut = (checkIn) =>
    askReason({
      title: `Check ${checkIn.name} out?`,
      message: 'Do this only when you know that they have left. It is recorded in your name.',
      confirmLabel: 'Check out',
      onSubmit: (reason) => presence.checkOutOther(checkIn, reason),
    });

  return (
    <>
      <SectionHeading>{joinParts('Crew', inside.length > 0 && `${inside.length} inside`)}</SectionHeading>
      <Card role="list" label="Crew">
        {members.length === 0 && <AppText tone="muted">No performers have been chosen yet.</AppText>}
        <ShortList items={members} first={Math.max(8, inside.length)} noun="people">
          {(member) => <Member key={member.id} permit={permit} member={member} onCheckOut={askToCheckOut} />}
        </ShortList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ checkOut: { paddingHorizontal: 0 } });
