import { inWords } from '@work-permit/rules';
import { useState } from 'react';
import useCrew from '../../hooks/presence/useCrew';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import MenuGroup from '../MenuGroup';
import SignatureSheet from '../signing/SignatureSheet';
import CrewRow from './CrewRow';

/** Where a crew lead takes acceptances and checks the crew in and out. */
export default function CrewList({ permit }) {
  const lead = useCurrentUser();
  const crew = useCrew(permit);
  const { confirm } = useDialogs();
  const [signer, setSigner] = useState(null);
  const waiting = crew.members.filter(({ mayStart }) => mayStart);
  const inside = crew.members.filter(({ checkIn }) => checkIn);

  // The roll call in an emergency goes by this record, so the lead vouches for each name.
  const afterAsking = (title, confirmLabel, people, act) => async () => {
    const message = inWords(people.map(({ name }) => name));
    if (await confirm({ title, message, confirmLabel })) act(people);
  };

  return (
    <>
      <MenuGroup title={`Your crew · ${inside.length} of ${crew.members.length} inside`}>
        {crew.members.map((member) => (
          <CrewRow
            key={member.id}
            member={member}
            disabled={Boolean(crew.busy)}
            onAccept={() => setSigner(member)}
            onCheckIn={() => crew.checkIn([member])}
            onCheckOut={() => crew.checkOut([member])}
          />
        ))}
      </MenuGroup>
      {(waiting.length > 1 || inside.length > 1) && (
        <ButtonRow>
          {waiting.length > 1 && (
            <Button
              small
              label={`Check in all ${waiting.length}`}
              busy={crew.busy === 'in'}
              onPress={afterAsking('Are they all here with you?', 'Check them in', waiting, crew.checkIn)}
            />
          )}
          {inside.length > 1 && (
            <Button
              small
              label={`Check out all ${inside.length}`}
              busy={crew.busy === 'out'}
              onPress={afterAsking('Have they all left?', 'Check them out', inside, crew.checkOut)}
            />
          )}
        </ButtonRow>
      )}
      <SignatureSheet
        permit={permit}
        step={signer && 'accept'}
        witnessFor={signer?.id === lead.id ? null : signer}
        onClose={() => setSigner(null)}
      />
    </>
  );
}
