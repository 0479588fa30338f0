import { contentInForce, isWorkable, safeguardsOf } from '@work-permit/rules';
import { useState } from 'react';
import { QUEUED } from '../../constants/signing';
import { isLeading } from '../../helpers/crew';
import emergencyInWords from '../../helpers/emergencyInWords';
import usePermit from '../../hooks/permits/usePermit';
import usePresence from '../../hooks/presence/usePresence';
import useQueue from '../../hooks/queue/useQueue';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlant from '../../hooks/session/usePlant';
import Bullets from '../Bullets';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import Card from '../Card';
import CrewList from '../crew/CrewList';
import IconRow from '../IconRow';
import LaterChanges from '../permit/LaterChanges';
import PresenceFlow from '../presence/PresenceFlow';
import RefusedItems from '../queue/RefusedItems';
import SectionHeading from '../SectionHeading';
import SignatureSheet from '../signing/SignatureSheet';
import BeforeYouStart from './BeforeYouStart';
import StopNotice from './StopNotice';
import StopWorkButton from './StopWorkButton';
import WorkHero from './WorkHero';

function QueuedNotice({ permitId }) {
  const titles = useQueue()
    .waiting.filter((item) => item.permitId === permitId)
    .map(({ title }) => title);
  if (titles.length === 0) return null;
  return (
    <Callout tone="warning" icon="hourglass" title="Waiting for a connection">
      {`${titles.join(', ')}: ${QUEUED.toLowerCase()}. The server may still refuse what is queued.`}
    </Callout>
  );
}

function Hazards({ permit }) {
  const content = contentInForce(permit);
  const { hazards, ...emergency } = safeguardsOf(permit, usePlant().settings, content);
  return (
    <>
      <SectionHeading>The job</SectionHeading>
      <Card>
        <IconRow icon="document-text">{content.description}</IconRow>
        {hazards.length > 0 && (
          <IconRow icon="warning" tone="warning" label="Hazards">
            {hazards.join(', ')}
          </IconRow>
        )}
        {content.precautions.length > 0 && (
          <IconRow icon="shield-checkmark" tone="success" label="Precautions">
            <Bullets items={content.precautions} />
          </IconRow>
        )}
        <IconRow icon="megaphone" tone="danger" label="In an emergency">
          {emergencyInWords(emergency)}
        </IconRow>
      </Card>
    </>
  );
}

export default function CurrentWork({ permitId, onOpen }) {
  const user = useCurrentUser();
  const { permit } = usePermit(permitId);
  const presence = usePresence(permit);
  const [step, setStep] = useState(null);
  if (!permit) return null;
  const { myCheckIn, isAtWork, busy } = presence;

  return (
    <>
      <WorkHero presence={presence} onPress={onOpen} />
      <StopNotice presence={presence} />
      <ButtonRow>
        {/* Never greyed for a hold-up: someone trying to start regardless is what an alert is for. */}
        <Button
          kind={isWorkable(permit) ? undefined : 'outlined'}
          icon="log-in"
          label="Check in"
          disabled={isAtWork}
          busy={busy === 'in'}
          onPress={presence.checkIn}
        />
        <Button
          icon="log-out"
          label="Check out"
          disabled={!myCheckIn}
          busy={busy === 'out'}
          onPress={presence.checkOut}
        />
      </ButtonRow>
      <RefusedItems />
      <QueuedNotice permitId={permitId} />
      <PresenceFlow presence={presence} />
      {permit.actions.includes('sign_close') && (
        <Button
          small
          kind="outlined"
          icon="flag"
          label={permit.state === 'handback' ? 'Sign off' : 'Request close'}
          onPress={() => setStep('close')}
        />
      )}
      <StopWorkButton permit={permit} />
      <LaterChanges permit={permit} />
      {!myCheckIn && permit.state !== 'handback' && (
        <BeforeYouStart permit={permit} onAccept={() => setStep('accept')} />
      )}
      {isLeading(permit, user) && <CrewList permit={permit} />}
      <Hazards permit={permit} />
      <SignatureSheet permit={permit} step={step} onClose={() => setStep(null)} />
    </>
  );
}
