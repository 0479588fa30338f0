import { hasAccepted, inWords, missingSteps, signatureAt, WORKABLE_STATES } from '@work-permit/rules';
import locations from '../../api/locations';
import useServerQuery from '../server/useServerQuery';

const NAMES_SHOWN = 4;

const yetToAccept = (permit) => permit.content.performers.filter(({ id }) => !hasAccepted(permit, id));

function openSteps(permit) {
  if (permit.state === 'draft' || permit.state === 'pending_signatures') return missingSteps(permit);
  if (WORKABLE_STATES.includes(permit.state)) return yetToAccept(permit).length > 0 ? ['accept'] : [];
  return permit.state === 'handback' && !signatureAt(permit, 'handback') ? ['handback'] : [];
}

function namesOf(people, conjunction) {
  const names = people.map(({ name }) => name);
  const shown =
    names.length > NAMES_SHOWN
      ? [...names.slice(0, NAMES_SHOWN - 1), `${names.length - NAMES_SHOWN + 1} others`]
      : names;
  return inWords(shown, conjunction);
}

/** The steps still to be signed, as { step, isMine, text }, where the text says who is awaited. */
export default function useAwaitedSteps(permit) {
  const steps = openSteps(permit);
  const isDraft = permit.state === 'draft';
  const location = useServerQuery(['location', permit.locationId], () => locations.get(permit.locationId), {
    enabled: !isDraft && (steps.includes('area') || steps.includes('handback')),
  });

  const authority = namesOf(location.data?.authorities ?? [], 'or') || 'the area authority';
  const signers = {
    issue: permit.content.issuer?.name,
    area: authority,
    safety: 'a safety officer',
    accept: namesOf(yetToAccept(permit), 'and'),
    handback: authority,
  };

  return steps.map((step) => {
    if (isDraft) return { step, text: 'Signs once the draft is submitted' };
    const isMine = permit.actions.includes(`sign_${step}`);
    return { step, isMine, text: `Waiting for ${isMine && step !== 'accept' ? 'you' : signers[step]}` };
  });
}
