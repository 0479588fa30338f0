import { actionRefusal, hasRole } from '@work-permit/rules';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import PermitForm from '../../components/permitEditor/PermitForm';
import Screen from '../../components/Screen';
import { blankValues, valuesOf } from '../../helpers/permitDraft';
import useKeptDraft from '../../hooks/permits/useKeptDraft';
import usePermit from '../../hooks/permits/usePermit';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlant from '../../hooks/session/usePlant';
import useBoardRow from '../../hooks/sync/useBoardRow';
import useNow from '../../hooks/sync/useNow';

function Editor({ permit, locationId, onOpenPermit }) {
  const context = { user: useCurrentUser(), plant: usePlant(), now: useNow(60_000) };
  const row = useBoardRow(locationId);
  const keptDraft = useKeptDraft({ permit, locationId });
  const refusal = permit && actionRefusal('edit', { ...context, permit });

  // Once open, the form stays, so that nothing typed vanishes when someone else moves the permit on.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && !refusal && keptDraft.kept !== undefined) setOpen(true);

  if (isOpen) {
    const location = locationId && { id: locationId, name: row?.name };
    const saved = permit ? valuesOf(permit) : blankValues({ ...context, location });
    return <PermitForm permit={permit} saved={saved} keptDraft={keptDraft} />;
  }
  if (!refusal) return <LoadingState />;
  return (
    <EmptyState
      icon="lock-closed"
      tone="neutral"
      title="This permit cannot be edited"
      message={refusal.message}
      action={{ label: 'Open the permit', kind: 'outlined', onPress: onOpenPermit }}
    />
  );
}

export default function PermitEditorScreen({ navigation, route }) {
  const { id, locationId } = route.params ?? {};
  const { permit, error, refresh } = usePermit(id);
  const newTitle = hasRole(useCurrentUser(), 'issuer') ? 'New permit' : 'Request a permit';
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;

  return (
    <Screen fluid title={id ? `Edit ${permit?.number ?? 'permit'}` : newTitle}>
      {id && !permit ? (
        waiting
      ) : (
        <Editor
          permit={permit}
          locationId={locationId}
          onOpenPermit={() => navigation.popTo('Permit', { id })}
        />
      )}
    </Screen>
  );
}
