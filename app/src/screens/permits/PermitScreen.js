import { useEffect, useRef, useState } from 'react';
import Body from '../../components/Body';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import LoadingState from '../../components/LoadingState';
import ActionBar from '../../components/permit/ActionBar';
import ActionMenu from '../../components/permit/ActionMenu';
import GasTestSheet from '../../components/permit/GasTestSheet';
import PermitSections from '../../components/permit/PermitSections';
import Screen from '../../components/Screen';
import SignatureSheet from '../../components/signing/SignatureSheet';
import usePermit from '../../hooks/permits/usePermit';
import usePermitActions from '../../hooks/permits/usePermitActions';
import usePresence from '../../hooks/presence/usePresence';
import useNow from '../../hooks/sync/useNow';
import useWide from '../../hooks/ui/useWide';

function LoadedPermit({ permit, onRefresh }) {
  const wide = useWide();
  const now = useNow(2_000);
  const presence = usePresence(permit);
  const actions = usePermitActions({ permit, presence, now });
  const [menuOpen, setMenuOpen] = useState(false);
  const page = useRef(null);

  const refusalText = presence.refusal?.message;
  // Check in is pressed at the foot of the screen, and its refusal shows at the top.
  useEffect(() => {
    if (refusalText) page.current.scrollTo({ y: 0 });
  }, [refusalText]);

  const openMenu = () => setMenuOpen(true);
  const hasMore = actions.rest.length > 0;
  const menuButton = hasMore && actions.lead && !wide && (
    <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />
  );
  return (
    <Screen fluid title={permit.number} actions={menuButton}>
      <Body
        ref={page}
        fluid={wide}
        onRefresh={onRefresh}
        footer={(actions.lead || hasMore) && <ActionBar actions={actions} onMore={openMenu} />}
      >
        <PermitSections
          permit={permit}
          presence={presence}
          now={now}
          onRecordGasTest={() => actions.setTestingGas(true)}
        />
      </Body>
      <ActionMenu visible={menuOpen} actions={actions} onClose={() => setMenuOpen(false)} />
      <SignatureSheet permit={permit} step={actions.signingStep} onClose={actions.stopSigning} />
      {actions.testingGas && (
        <GasTestSheet permit={permit} place={permit.place} onClose={() => actions.setTestingGas(false)} />
      )}
    </Screen>
  );
}

export default function PermitScreen({ route }) {
  const { permit, error, refresh } = usePermit(route.params.id);
  if (permit) return <LoadedPermit key={permit.id} permit={permit} onRefresh={refresh} />;
  return (
    <Screen fluid title="Permit">
      {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
    </Screen>
  );
}
