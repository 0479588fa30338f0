import { APPROVAL_STEPS, closesEarlierVersion, isBlocking } from '@work-permit/rules';
import { joinParts } from '../../helpers/text';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';

function Conflict({ conflict }) {
  const time = usePlantTime();
  const { number, typeName, nearness, locationName, plannedStart, plannedEnd, level, override } = conflict;
  const facts = joinParts(number, locationName, time.span(plannedStart, plannedEnd));
  return (
    <Callout
      tone={isBlocking(conflict) ? 'danger' : 'warning'}
      icon="git-compare"
      title={`${typeName} ${nearness}`}
    >
      {level === 'block' && !override ? `${facts}\nThe two may not run at the same time.` : facts}
    </Callout>
  );
}

function Closing({ permit }) {
  return (
    <>
      {closesEarlierVersion(permit) && (
        <Callout tone="warning">
          {`Version ${permit.version} was never approved and will be set aside. You are closing version ${permit.approvedContent.version}.`}
        </Callout>
      )}
      {permit.state !== 'handback' && (
        <Callout icon="return-down-back">
          This ends the work. The permit closes once the area authority signs the handback.
        </Callout>
      )}
    </>
  );
}

/** What a signer should know that the signed content itself doesn't say. */
export default function SignerWarnings({ permit, step }) {
  if (step === 'close') return <Closing permit={permit} />;
  if (step !== 'accept' && !APPROVAL_STEPS.includes(step)) return null;
  return (
    <>
      {permit.placeChanges.length > 0 && (
        <Callout tone="warning" title="The location has changed since this was submitted">
          {permit.placeChanges.join(' ')}
        </Callout>
      )}
      {permit.conflicts.map((conflict) => (
        <Conflict key={conflict.permitId} conflict={conflict} />
      ))}
    </>
  );
}
