import { contentToSign, openCheckIns } from '@work-permit/rules';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { SIGNING_STEPS } from '../../constants/signing';
import toastOutcome from '../../helpers/toastOutcome';
import { signStep } from '../../redux/signing';
import useServerAction from '../server/useServerAction';
import useStrokes from './useStrokes';

const NO_ENTRIES = { note: '', confirmedOut: [], conflicts: [] };

function declaredFor(step, permit, { note, confirmedOut, conflicts, witnessFor }) {
  if (witnessFor) return { witnessFor: witnessFor.id };
  if (step === 'close') return { note: note.trim() };
  if (step === 'handback' && openCheckIns(permit).length > 0) return { confirmedOut };
  return step === 'area' && permit.conflicts.length > 0 ? { conflicts } : {};
}

/**
 * The state of one signature sheet. What was drawn and typed outlasts every failure, but a drawing that was
 * begun under one content is never put under another.
 */
export default function useSignature({ permit, step, witnessFor, onSigned }) {
  const dispatch = useDispatch();
  const { drawing, isEmpty } = useStrokes();
  const [entries, setEntries] = useState(NO_ENTRIES);
  const [seen, setSeen] = useState(permit);
  const { contentHash } = contentToSign(permit, step);
  const hasUnreadChange = contentHash !== contentToSign(seen, step).contentHash;
  useEffect(() => drawing.clear(), [contentHash, drawing]);

  async function sign(options) {
    const declared = declaredFor(step, permit, { ...entries, witnessFor });
    const outcome = await dispatch(
      signStep({ permit, seen, step, strokes: drawing.strokes(), declared, ...options }),
    ).catch((error) => {
      // The signer is now told of the change, and the sheet shows the permit as it has become.
      if (error.code === 'permit_changed' && !hasUnreadChange) setSeen(permit);
      throw error;
    });
    toastOutcome(outcome, SIGNING_STEPS[step]);
    return outcome;
  }

  const signing = useServerAction(sign, { quiet: true, onSuccess: onSigned });

  return {
    drawing,
    entries,
    enter: (changes) => setEntries((current) => ({ ...current, ...changes })),
    isEmpty,
    hasUnreadChange,
    confirmChangeRead() {
      setSeen(permit);
      setEntries(({ note }) => ({ ...NO_ENTRIES, note }));
      signing.reset();
    },
    hasInput: !isEmpty || entries.note.trim() !== '',
    confirm: () => signing.run(),
    confirmWithoutPosition: () => signing.run({ withoutPosition: true }),
    busy: signing.busy,
    error: signing.fieldErrors.note ? null : signing.error,
    failure: signing.error,
    noteError: entries.note.trim() ? undefined : signing.fieldErrors.note,
    forgetError: () => signing.error && signing.reset(),
  };
}
