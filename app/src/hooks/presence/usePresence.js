import { isCheckedInProperly, openCheckInOf, reasonToLeave } from '@work-permit/rules';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CHECK_IN, CHECK_OUT } from '../../constants/signing';
import standingRefusal, { visitCountOf } from '../../helpers/standingRefusal';
import toastOutcome from '../../helpers/toastOutcome';
import { asExpected } from '../../redux/overlay';
import { checkIn, checkOut } from '../../redux/presence';
import useServerAction from '../server/useServerAction';
import useRuleContext from './useRuleContext';

/** Checking in and out on one permit. Hand the result to `PresenceFlow`, which shows what comes of it. */
export default function usePresence(permit) {
  const dispatch = useDispatch();
  const context = useRuleContext();
  const { user } = context;
  const [visitCount, setVisitCount] = useState(0);
  const [accepting, setAccepting] = useState(false);
  const myCheckIn = permit && openCheckInOf(permit, user.id);

  async function enter() {
    setVisitCount(visitCountOf(permit, user.id));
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
    order: myCheckIn ? reasonToLeave(asExpected(permit), myCheckIn, context) : null,
    busy: (entering.busy && 'in') || (leaving.busy && 'out') || null,
    checkIn: () => entering.run(),
    checkOut: () => leaving.run(),
    checkOutOther,
    refusal:
      permit &&
      standingRefusal({ refusal: entering.error, visitCount }, { ...context, permit, forUserId: user.id }),
    dismissRefusal: entering.reset,
    accepting,
    stopAccepting: () => setAccepting(false),
  };
}
