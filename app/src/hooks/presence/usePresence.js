import { isCheckedInProperly, openCheckInOf } from '@work-permit/rules';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CHECK_IN, CHECK_OUT } from '../../constants/signing';
import toastOutcome from '../../helpers/toastOutcome';
import { checkIn, checkOut } from '../../redux/presence';
import useServerAction from '../server/useServerAction';
import useCurrentUser from '../session/useCurrentUser';
import useStartQuestion from './useStartQuestion';

/** Checking in and out on one permit. Hand the result to `PresenceFlow`, which shows what comes of it. */
export default function usePresence(permit) {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const afterQuestion = useStartQuestion(permit);
  const [accepting, setAccepting] = useState(false);
  const myCheckIn = permit && openCheckInOf(permit, user.id);

  async function enter() {
    try {
      toastOutcome(await dispatch(checkIn(permit.id)), CHECK_IN);
    } catch (error) {
      // Acceptance is checked after the distance, so only someone at the location is asked to sign.
      if (error.code !== 'not_accepted') throw error;
      setAccepting(true);
    }
  }

  const entering = useServerAction(enter, { quiet: true });
  const leaving = useServerAction(async () =>
    toastOutcome(await dispatch(checkOut(permit, myCheckIn)), CHECK_OUT),
  );

  // A refusal goes when its cause does, as after an override or a new gas test.
  const obstacle = permit?.blocked.check_in?.code;
  const [lastObstacle, setLastObstacle] = useState(obstacle);
  const [outdated, setOutdated] = useState(null);
  if (obstacle !== lastObstacle) {
    setLastObstacle(obstacle);
    if (entering.error?.code === lastObstacle) setOutdated(entering.error);
  }

  async function checkOutOther(open, reason) {
    toastOutcome(await dispatch(checkOut(permit, open, reason)), {
      ...CHECK_OUT,
      done: `${open.name} is checked out`,
    });
  }

  return {
    permit,
    myCheckIn,
    isAtWork: Boolean(myCheckIn) && isCheckedInProperly(permit, myCheckIn),
    busy: (entering.busy && 'in') || (leaving.busy && 'out') || null,
    checkIn: afterQuestion(() => entering.run()),
    checkOut: () => leaving.run(),
    checkOutOther,
    refusal: entering.error === outdated ? null : entering.error,
    dismissRefusal: entering.reset,
    accepting,
    stopAccepting: () => setAccepting(false),
  };
}
