import { actionRefusal, hasRole } from '@work-permit/rules';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import PermitForm from '../../components/permitEditor/PermitForm';
import Screen from '../../components/Screen';
import { blankValues, copyOf, resumedCopy, valuesOf } from '../../helpers/permitDraft';
import useKeptDraft from '../../hooks/permits/useKeptDraft';
import usePermit from '../../hooks/permits/usePermit';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import usePlant from '../../hooks/session/usePlant';
import useBoardRow from '../../hooks/sync/useBoardRow';
import useNow from '../../hooks/sync/useNow';

function Editor({ permit, original, locationId, onOpenPermit }) {
  const context = { user: useCurrentUser(), plant: usePlant(), now: useNow(60_000) };
  const row = useBoardRow(locationId);
  const keptDraft = useKeptDraft({ permit, origin: original?.id ?? locationId });
  const refusal = permit && actionRefusal('edit', { ...context, permit });

  // Once open, the form stays, so that nothing typed vanishes when someone else moves the permit on.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && !refusal && keptDraft.kept !== undefined) setOpen(true);

  if (isOpen) {
    const location = locationId && { id: locationId, name: row?.name };
    const fresh = original ? copyOf(original, context.now) : blankValues({ ...context, location });
    const saved = permit ? valuesOf(permit) : fresh;
    const kept = original ? resumedCopy(keptDraft.kept, context.now) : keptDraft.kept;
    return (
      <PermitForm permit={permit} original={original} saved={saved} keptDraft={{ ...keptDraft, kept }} />
    );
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
  const { id, locationId, copyOf: originalId } = route.params ?? {};
  const sourceId = id ?? originalId;
  const { permit: source, error, refresh } = usePermit(sourceId);
  const [permit, original] = id ? [source] : [undefined, source];
  const newTitle = hasRole(useCurrentUser(), 'issuer') ? 'New permit' : 'Request a permit';
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;

  return (
    <Screen fluid title={id ? `Edit ${permit?.number ?? 'permit'}` : newTitle}>
      {sourceId && !source ? (
        waiting
      ) : (
        <Editor
          permit={permit}
          original={original}
          locationId={locationId}
          onOpenPermit={() => navigation.popTo('Permit', { id })}
        />
      )}
    </Screen>
  );
}
