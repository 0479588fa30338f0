import { endWarning, isLapsed, needsEndWarning, openCheckInOf } from '@work-permit/rules';
import { serverNow } from '../libs/clock';
import PushChannel from '../libs/PushChannel';
import { asExpected } from './overlay';
import { selectPermitWithQueue } from './permitsSlice';

const given = new Set();

function warningFor(permit, { user, plant, now }) {
  if (needsEndWarning(permit, now)) return endWarning(permit, { now, plant });
  const isOverrunning = isLapsed(permit, now) && openCheckInOf(permit, user.id);
  return isOverrunning && `${permit.number} has run past its planned end. Stop work, leave and check out.`;
}

/** With no signal the server's word of the planned end cannot arrive, so the device gives it. */
export const warnOfEnds = () => (_dispatch, getState) => {
  const { user, inbox, plant, syncedAt } = getState().session;
  for (const permit of inbox.work.flatMap(({ id }) => selectPermitWithQueue(getState(), id) ?? [])) {
    const id = `end of ${permit.id}/${permit.version} for ${user.id}`;
    const message = warningFor(asExpected(permit), { user, plant, now: serverNow() });
    if (!message || given.has(id + message)) continue;
    given.add(id + message);
    PushChannel.deliver({ id, permitId: permit.id, urgent: true, offlineSince: syncedAt, message });
  }
};
