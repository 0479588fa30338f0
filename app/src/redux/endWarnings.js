import { endWarning, needsEndWarning } from '@work-permit/rules';
import { serverNow } from '../libs/clock';
import PushChannel from '../libs/PushChannel';
import { asExpected } from './overlay';
import { selectPermitWithQueue } from './permitsSlice';

const given = new Set();

/** With no signal the server's warning of the planned end cannot arrive, so the device gives it. */
export const warnOfEnds = () => (_dispatch, getState) => {
  const { user, inbox, plant, syncedAt } = getState().session;
  const now = serverNow();
  for (const permit of inbox.work.flatMap(({ id }) => selectPermitWithQueue(getState(), id) ?? [])) {
    const id = `end of ${permit.id}/${permit.version} for ${user.id}`;
    if (given.has(id) || !needsEndWarning(asExpected(permit), now)) continue;
    given.add(id);
    const message = endWarning(permit, { now, plant });
    PushChannel.deliver({ id, permitId: permit.id, urgent: true, offlineSince: syncedAt, message });
  }
};
