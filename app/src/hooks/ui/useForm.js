import { fieldErrors, Refusal } from '@work-permit/rules';
import { useEffect, useRef, useState } from 'react';
import { isNoAnswer } from '../../api/errors';
import { baseAfter, clashNotice, isSame, merge } from '../../helpers/merge';
import { editedFields, readingProblems } from '../../helpers/records';
import { toastError } from '../../helpers/toast';
import useServerAction from '../server/useServerAction';
import useLeaveGuard from './useLeaveGuard';
import useUploads from './useUploads';

const CLASH = 'Someone changed what you changed too, so nothing was saved. Check the marked fields.';
const UNSEEN =
  'Someone changed this while you were editing. Their changes are now shown with yours. Read them first.';

const unchanged = (values) => values;

/** Kept text takes in what was saved since. If the two clash it stays as it was, and saving it shows the clash. */
function opening(saved, record, kept) {
  if (!kept) return { values: saved, saved, record, unconfirmed: [] };
  const { values: mine, etag, unconfirmed = [] } = kept;
  if (!record) return { values: mine, saved, unconfirmed };
  const { values, clashes } = merge(baseAfter(unconfirmed, kept.saved, mine, saved), mine, saved);
  return clashes.length === 0
    ? { values, saved, record, unconfirmed: record.etag === etag ? unconfirmed : [] }
    : { values: mine, saved: kept.saved, record: { id: record.id, etag }, unconfirmed };
}

/**
 * A form's values and errors. It asks before it is left unsaved, waits for its uploads, and does nothing twice after a
 * lost answer. It is `locked` while it is sent. `toInput` turns what was typed into the request that `schema` describes.
 *
 * A form that edits a `record` gives `valuesOf(record)`, with which it takes in what others save meanwhile, and may give
 * `wordsFor(name, values)` to show their value. One that `isKept` on the device is left without a question, and opens
 * with the `snapshot` that was `kept`.
 */
export default function useForm(
  schema,
  initialValues,
  { toInput = unchanged, record, valuesOf, wordsFor, isKept, kept } = {},
) {
  const [state, setState] = useState(() => opening(initialValues, record, kept));
  // A save that has waited for an upload or an answer must send what the form holds by then.
  const latest = useRef(state);
  const [errors, setErrors] = useState({});
  const [unanswered] = useState(() => new Map(kept?.unanswered));
  const action = useServerAction((task) => task(), { unanswered });
  const uploads = useUploads();
  const isUploading = Boolean(uploads.progress);
  const mayBeSaved = state.unconfirmed.length > 0;
  const edited = mayBeSaved || !isSame(state.values, state.saved);
  const leave = useLeaveGuard(isUploading || (edited && !isKept), { mayBeSaved: mayBeSaved || action.busy });

  // Discarding comes after a question, during which a newer record may have arrived.
  const given = useRef(null);
  useEffect(() => {
    given.current = { saved: initialValues, record };
  });

  function update(changes) {
    latest.current = { ...latest.current, ...changes };
    setState(latest.current);
  }

  const patch = (changes) => {
    if (action.busy) return;
    if (action.error) action.reset();
    update({ values: { ...latest.current.values, ...changes } });
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  };
  const set = (name, value) => patch({ [name]: value });

  /** Starts afresh from the record that was just saved, or else drops what was typed. */
  const reset = (stored) => {
    const start = stored ? { saved: valuesOf(stored), record: stored } : given.current;
    update({ ...start, values: start.saved, unconfirmed: [] });
    setErrors({});
    if (!stored) unanswered.clear();
  };

  /** Takes in what was saved meanwhile, and throws if the user must look at the result before it is sent. */
  function catchUp(current, { judges }) {
    const { saved, values: mine, unconfirmed } = latest.current;
    const theirs = valuesOf(current);
    const { values, clashes } = merge(baseAfter(unconfirmed, saved, mine, theirs), mine, theirs);
    update({ values, saved: theirs, record: current, unconfirmed: [] });
    const notices = clashes.map((name) => [name, clashNotice(name, theirs[name], wordsFor?.(name, theirs))]);
    if (clashes.length > 0) throw new Refusal('stale', CLASH, { fields: Object.fromEntries(notices) });
    if (judges && !isSame(toInput(values), toInput(mine))) throw new Refusal('stale', UNSEEN);
  }

  function noteUnconfirmed() {
    const { values, saved, unconfirmed } = latest.current;
    if (![saved, ...unconfirmed].some((known) => isSame(known, values)))
      update({ unconfirmed: [...unconfirmed, values] });
  }

  async function deliver(send, options) {
    const { values, saved, record: seen } = latest.current;
    const input = toInput(values);
    try {
      return await send(input, { record: seen, edits: editedFields(toInput(saved), input) });
    } catch (failure) {
      if (isNoAnswer(failure)) noteUnconfirmed();
      if (failure.code !== 'stale') throw failure;
      catchUp(failure.details.current, options);
      return deliver(send, options);
    }
  }

  /** `send(input, { record, edits })`. One that `judges` vouches for the whole form, so it never goes on unseen. */
  const submit =
    (send, options = {}) =>
    async () => {
      if (action.busy || uploads.awaited || !(await uploads.finish())) return undefined;
      const input = toInput(latest.current.values);
      const found = { ...fieldErrors(schema, input), ...readingProblems(input) };
      setErrors(found);
      // The field at fault may be scrolled out of sight, so its sentence is toasted as well.
      const [firstProblem] = Object.values(found);
      if (firstProblem) return toastError(firstProblem);

      return action.run(() =>
        deliver(send, options).catch((failure) => {
          setErrors(failure.details?.fields ?? {});
          throw failure;
        }),
      );
    };

  const { values, saved, unconfirmed } = state;
  return {
    values,
    record: state.record,
    errors,
    dirty: edited || isUploading,
    busy: action.busy || uploads.awaited,
    locked: action.busy,
    mayBeSaved,
    failure: action.error,
    uploads,
    snapshot: edited
      ? { values, saved, etag: state.record?.etag, unconfirmed, unanswered: [...unanswered] }
      : null,
    field: (name) => ({ value: values[name], onChange: (value) => set(name, value), error: errors[name] }),
    set,
    patch,
    reset,
    submit,
    leave,
  };
}
