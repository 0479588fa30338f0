import { isCheckedInProperly, openCheckInOf } from '@work-permit/rules';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { QUEUED } from '../../constants/signing';
import { toastInfo, toastSuccess } from '../../helpers/toast';
import { checkIn, checkOut } from '../../redux/presence';
import useServerAction from '../server/useServerAction';
import useCurrentUser from '../session/useCurrentUser';

const announce = (outcome, record, done) =>
  outcome === 'queued' ? toastInfo(`${record}: ${QUEUED.toLowerCase()}`) : toastSuccess(done);

/** Checking in and out on one permit. Hand the result to `PresenceFlow`, which shows what comes of it. */
export default function usePresence(permit) {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const [accepting, setAccepting] = useState(false);
  const myCheckIn = permit && openCheckInOf(permit, user.id);

  async function enter() {
    try {
      announce(await dispatch(checkIn(permit.id)), 'Check-in', 'Checked in');
    } catch (error) {
      // Acceptance is checked after the distance, so only someone at the location is asked to sign.
      if (error.code !== 'not_accepted') throw error;
      setAccepting(true);
    }
  }

  const entering = useServerAction(enter, { quiet: true });
  const leaving = useServerAction(async () =>
    announce(await dispatch(checkOut(permit, myCheckIn)), 'Check-out', 'Checked out'),
  );

  async function checkOutOther(open, reason) {
    announce(await dispatch(checkOut(permit, open, reason)), 'Check-out', `${open.name} is checked out`);
  }

  return {
    permit,
    myCheckIn,
    isAtWork: Boolean(myCheckIn) && isCheckedInProperly(permit, myCheckIn),
    busy: (entering.busy && 'in') || (leaving.busy && 'out') || null,
    checkIn: () => entering.run(),
    checkOut: () => leaving.run(),
    checkOutOther,
    refusal: entering.error,
    dismissRefusal: entering.reset,
    accepting,
    stopAccepting: () => setAccepting(false),
  };
}
