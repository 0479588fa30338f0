import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CHECK_IN, CHECK_OUT } from '../../constants/signing';
import crewOf from '../../helpers/crew';
import { toastError } from '../../helpers/toast';
import toastOutcome from '../../helpers/toastOutcome';
import { checkInCrew, checkOut } from '../../redux/presence';
import useServerAction from '../server/useServerAction';
import useStartQuestion from './useStartQuestion';

const overall = (outcomes) => (outcomes.includes('queued') ? 'queued' : 'confirmed');

/** A crew lead's view of the crew. `refusal` on a member is why their last check-in failed. */
export default function useCrew(permit) {
  const dispatch = useDispatch();
  const afterQuestion = useStartQuestion(permit);
  const [refusals, setRefusals] = useState({});

  const entering = useServerAction(async (people) => {
    const results = await dispatch(checkInCrew(permit.id, people));
    const latest = results.map(({ person, refusal }) => [person.id, refusal?.message]);
    setRefusals((earlier) => ({ ...earlier, ...Object.fromEntries(latest) }));
    const refused = results.filter(({ refusal }) => refusal).map(({ person }) => person.name);
    if (refused.length > 0) toastError(`Not checked in: ${refused.join(', ')}`);
    else toastOutcome(overall(results.map(({ outcome }) => outcome)), CHECK_IN);
  });

  const leaving = useServerAction(async (people) => {
    const outcomes = [];
    for (const { checkIn } of people) outcomes.push(await dispatch(checkOut(permit, checkIn)));
    toastOutcome(overall(outcomes), CHECK_OUT);
  });

  return {
    members: crewOf(permit).map((member) => ({ ...member, refusal: refusals[member.id] })),
    checkIn: afterQuestion(entering.run),
    checkOut: leaving.run,
    forgetRefusal: ({ id }) => setRefusals((earlier) => ({ ...earlier, [id]: undefined })),
    busy: (entering.busy && 'in') || (leaving.busy && 'out') || null,
  };
}
