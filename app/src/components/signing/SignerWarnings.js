import { APPROVAL_STEPS, closesEarlierVersion, inWords, isDangerNow, openCheckIns } from '@work-permit/rules';
import conflictFacts from '../../helpers/conflictFacts';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlantTime from '../../hooks/ui/usePlantTime';
import Callout from '../Callout';
import Changes from '../permit/Changes';
import LaterChanges from '../permit/LaterChanges';

function Conflict({ conflict }) {
  const time = usePlantTime();
  const { typeName, nearness, level, override } = conflict;
  const facts = conflictFacts(conflict, time);
  return (
    <Callout
      tone={isDangerNow(conflict) ? 'danger' : 'warning'}
      icon="git-compare"
      title={`${typeName} ${nearness}`}
    >
      {level === 'block' && !override ? `${facts}\nThe two may not run at the same time.` : facts}
    </Callout>
  );
}

function Closing({ permit }) {
  const user = useCurrentUser();
  const others = openCheckIns(permit).filter(({ userId }) => userId !== user.id);
  return (
    <>
      {others.length > 0 && (
        <Callout tone="warning" icon="people" title="Still checked in">
          {`${inWords(others.map(({ name }) => name))}. Signing checks nobody else out.`}
        </Callout>
      )}
      {closesEarlierVersion(permit) && (
        <Callout tone="warning">
          {`Version ${permit.version} was never approved and will be set aside. You are closing version ${permit.inForce.version}.`}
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

function ClosingNotes({ permit }) {
  return permit.signatures
    .filter(({ step }) => step === 'close')
    .map(({ id, forName, declared }) => (
      <Callout key={id} icon="return-down-back" title={`How ${forName} left the work`}>
        {declared.note}
      </Callout>
    ));
}

/** What a signer should know that the signed content itself doesn't say. */
export default function SignerWarnings({ permit, step }) {
  if (step === 'close') return <Closing permit={permit} />;
  if (step === 'handback') return <ClosingNotes permit={permit} />;
  if (step !== 'accept' && !APPROVAL_STEPS.includes(step)) return null;
  return (
    <>
      <Changes permit={permit} />
      <LaterChanges permit={permit} />
      {permit.conflicts.map((conflict) => (
        <Conflict key={conflict.permitId} conflict={conflict} />
      ))}
    </>
  );
}
