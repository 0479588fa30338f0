import { isFinished } from '@work-permit/rules';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';

/** The moves that explain a state, by the event that records each. */
const MOVES = {
  'permit.rejected': { verb: 'Rejected', tone: 'warning', icon: 'arrow-undo' },
  'permit.new_version': { verb: 'Reopened', tone: 'info', icon: 'copy' },
  'permit.suspended': { verb: 'Suspended', tone: 'warning', icon: 'pause-circle' },
  'permit.stopped': { verb: 'Stopped', tone: 'warning', icon: 'stop-circle' },
  'permit.cancelled': { verb: 'Cancelled', tone: 'neutral', icon: 'close-circle' },
  'permit.declined': { verb: 'Declined', tone: 'neutral', icon: 'close-circle' },
};

const LATER_STOPS = ['permit.stopped_again', 'permit.safety_hold'];

const lastEvent = (permit, test) => permit.history.findLast(({ type }) => test(type));

function moveNotice(permit, time) {
  const move = permit.stateReason && !permit.stopUnconfirmed && lastEvent(permit, (type) => type in MOVES);
  if (!move) return null;
  const { verb, ...look } = MOVES[move.type];
  const laterStops = permit.history
    .filter(({ seq, type }) => seq > move.seq && LATER_STOPS.includes(type))
    .map(({ byName, doneAt, reason }) => `Also stopped by ${byName}, ${time.recent(doneAt)}: ${reason}`);
  const held = permit.safetyHold && (permit.state === 'suspended' || permit.heldAt);
  return {
    ...look,
    title: joinParts(move.byName ? `${verb} by ${move.byName}` : verb, time.recent(move.doneAt)),
    lines: [permit.stateReason, ...laterStops, held && 'Only a safety officer can resume it.'],
  };
}

function requestNotice(permit, time) {
  const request = lastEvent(permit, (type) => type === 'permit.requested');
  if (!request || permit.issuerId || permit.state !== 'draft') return null;
  return {
    icon: 'mail-unread',
    title: joinParts(`Requested by ${request.byName}`, time.recent(request.at)),
    lines: ['It waits for an issuer, who will set its hazards and precautions or decline it.'],
  };
}

function approvalNotice(permit, awaited) {
  if (permit.state !== 'pending_signatures' || awaited.some(({ isMine }) => isMine)) return null;
  return { icon: 'create', title: 'Not approved yet', lines: awaited.map(({ text }) => `${text} to sign.`) };
}

function endNotice(permit, time) {
  if (permit.state === 'closed') {
    return {
      tone: 'success',
      icon: 'lock-closed',
      title: joinParts('The location was handed back', time.moment(permit.closedAt)),
    };
  }
  const signOff = permit.state === 'handback' && lastEvent(permit, (type) => type === 'permit.handed_back');
  return (
    signOff && {
      icon: 'return-down-back',
      title: joinParts(`Work ended by ${signOff.byName}`, time.recent(signOff.doneAt)),
      lines: ['The permit closes when the area authority signs the handback.'],
    }
  );
}

function lapseNotice(permit, time) {
  const ended = time.moment(permit.plannedEnd);
  if (permit.state === 'active') {
    return {
      tone: 'danger',
      icon: 'hourglass',
      title: joinParts('Past its planned end', ended),
      lines: ['Close it, or have an issuer suspend it and extend it in a new version.'],
    };
  }
  const way = permit.state === 'draft' ? 'It needs new times.' : 'It needs new times, in a new version.';
  return {
    tone: 'warning',
    icon: 'hourglass',
    title: joinParts('The planned time ran out', ended),
    lines: [`Nobody can work under it now. ${way}`],
  };
}

const stopNotice = ({ place, ...permit }) =>
  place.stop &&
  !isFinished(permit) && {
    tone: 'danger',
    icon: 'hand-left',
    title: `All work in ${place.area} is stopped`,
    lines: [place.stop.reason, 'Wait for the all-clear.'],
  };

/** Why the permit is in its state, and what else keeps it from being worked. */
export default function StateNotice({ permit, awaited, lapsed }) {
  const time = usePlantTime();
  const notices = [
    stopNotice(permit),
    moveNotice(permit, time),
    requestNotice(permit, time),
    !lapsed && approvalNotice(permit, awaited),
    endNotice(permit, time),
    lapsed && lapseNotice(permit, time),
  ].filter(Boolean);

  return notices.map(({ lines = [], ...callout }) => (
    <Callout key={callout.icon} {...callout}>
      {lines.filter(Boolean).join('\n')}
    </Callout>
  ));
}
