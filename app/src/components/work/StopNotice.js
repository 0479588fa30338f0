import { clashesOf, clashInWords, isLapsed, STATE_PHRASES, WORKABLE_STATES } from '@work-permit/rules';
import useNow from '../../hooks/sync/useNow';
import Callout from '../Callout';

function reasonToStop({ permit, myCheckIn, isAtWork }, now) {
  if (permit.place.stop) return `All work in ${permit.place.area} is stopped.`;
  if (!WORKABLE_STATES.includes(permit.state)) {
    const reason = permit.stateReason ? ` The reason given: “${permit.stateReason}”` : '';
    return `This permit is ${STATE_PHRASES[permit.state]}.${reason}`;
  }
  const [clash] = clashesOf(permit);
  if (clash) return `This work must not go on while ${clashInWords(clash)}.`;
  if (!myCheckIn) return null;
  if (!isAtWork) return 'Your check-in does not count for the permit as it now stands.';
  return isLapsed(permit, now) ? 'This permit has run past its planned end.' : null;
}

function orderAt({ stop, musterPoint }) {
  if (!stop) return 'Stop work, leave and check out';
  return musterPoint
    ? `Stop work and go to the muster point: ${musterPoint}`
    : 'Stop work and go to the muster point';
}

/** Tells a performer that work may not go on, and tells one who is inside to leave. */
export default function StopNotice({ presence }) {
  const reason = reasonToStop(presence, useNow(5_000));
  if (!reason) return null;
  return presence.myCheckIn ? (
    <Callout tone="danger" title={orderAt(presence.permit.place)}>
      {reason}
    </Callout>
  ) : (
    <Callout tone="warning" title="No work under this permit now">
      {reason}
    </Callout>
  );
}
