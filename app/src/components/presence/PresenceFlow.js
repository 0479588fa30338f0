import { WORKABLE_STATES } from '@work-permit/rules';
import { verdictOf } from '../../helpers/standingRefusal';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import Callout from '../Callout';
import DemoControls from '../demo/DemoControls';
import SignatureSheet from '../signing/SignatureSheet';

/** What a check-in may need on the way: its refusal, the acceptance sheet, and the demo's position. */
export default function PresenceFlow({ presence }) {
  const user = useCurrentUser();
  const { permit, refusal, isAtWork } = presence;
  const mayCheckIn =
    !isAtWork && permit.performerIds.includes(user.id) && WORKABLE_STATES.includes(permit.state);

  return (
    <>
      {refusal && !isAtWork && (
        <Callout
          tone="danger"
          title={verdictOf(refusal)}
          action={{ label: 'Dismiss', onPress: presence.dismissRefusal }}
        >
          {refusal.message}
        </Callout>
      )}
      {mayCheckIn && <DemoControls />}
      <SignatureSheet
        permit={permit}
        step={presence.accepting ? 'accept' : null}
        onClose={presence.stopAccepting}
        onSigned={presence.checkIn}
      />
    </>
  );
}
