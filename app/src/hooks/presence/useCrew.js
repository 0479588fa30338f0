import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CHECK_IN, CHECK_OUT } from '../../constants/signing';
import crewOf from '../../helpers/crew';
import standingRefusal, { verdictOf, visitCountOf } from '../../helpers/standingRefusal';
import { toastError } from '../../helpers/toast';
import toastOutcome from '../../helpers/toastOutcome';
import { checkInCrew, checkOut } from '../../redux/presence';
import useServerAction from '../server/useServerAction';
import useRuleContext from './useRuleContext';

const overall = (outcomes) => (outcomes.includes('queued') ? 'queued' : 'confirmed');

/** A crew lead's view of the crew. `refusal` on a member is why their last check-in failed, for as long as that holds. */
export default function useCrew(permit) {
  const dispatch = useDispatch();
  const context = useRuleContext();
  const [refusals, setRefusals] = useState({});

  const entering = useServerAction(async (people) => {
    const results = await dispatch(checkInCrew(permit.id, people));
    const latest = results.map(({ person, refusal }) => [
      person.id,
      { refusal, visitCount: visitCountOf(permit, person.id) },
    ]);
    setRefusals((earlier) => ({ ...earlier, ...Object.fromEntries(latest) }));
    const refused = results.filter(({ refusal }) => refusal);
    if (refused.length > 0)
      toastError(`${verdictOf(refused[0].refusal)}: ${refused.map(({ person }) => person.name).join(', ')}`);
    else toastOutcome(overall(results.map(({ outcome }) => outcome)), CHECK_IN);
  });

  const leaving = useServerAction(async (people) => {
    const outcomes = [];
    for (const { checkIn } of people) outcomes.push(await dispatch(checkOut(permit, checkIn)));
    toastOutcome(overall(outcomes), CHECK_OUT);
  });

  return {
    members: crewOf(permit, context).map((member) => ({
      ...member,
      refusal: standingRefusal(refusals[member.id] ?? {}, { ...context, permit, forUserId: member.id })
        ?.message,
    })),
    checkIn: entering.run,
    checkOut: leaving.run,
    busy: (entering.busy && 'in') || (leaving.busy && 'out') || null,
  };
}
