import { useNavigation } from '@react-navigation/native';
import { permitSchema } from '@work-permit/rules';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createOrCorrect } from '../../api/attempts';
import permits from '../../api/permits';
import { requestSchema, toInput, valuesOf } from '../../helpers/permitDraft';
import { toastError, toastSuccess } from '../../helpers/toast';
import browserTab from '../../libs/browserTab';
import keptDrafts from '../../libs/keptDrafts';
import { storePermit } from '../../redux/permitCache';
import useDialogs from '../ui/useDialogs';
import useForm from '../ui/useForm';
import usePlantTime from '../ui/usePlantTime';

const NOT_KEPT = 'This device has no room to keep what you type. Save the draft soon.';
const NO_PRECAUTIONS = {
  title: 'Go on with no precautions?',
  message: 'The permit that you copied had some, and none is ticked under Hazards and precautions.',
  confirmLabel: 'Go on',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** The editor's form, which is written to the device at every change until the server has it. */
export default function usePermitForm({ permit, saved, isIssuer, keptDraft: { kept, keep, forget } }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { confirm } = useDialogs();
  const time = usePlantTime();
  const form = useForm(isIssuer ? permitSchema : requestSchema(), saved, {
    toInput,
    record: permit,
    valuesOf,
    wordsFor: (name, theirs) =>
      name.startsWith('planned') ? time.moment(theirs[name]) : theirs.names[theirs[name]],
    isKept: true,
    kept,
  });
  const [restored, setRestored] = useState(Boolean(kept));
  const [sending, setSending] = useState(null);
  const [openedOnPermit] = useState(Boolean(permit));
  const [takenUp] = useState(kept);
  const { values } = form;
  const snapshot = form.snapshot && JSON.stringify(form.snapshot);

  useEffect(() => {
    const write = () =>
      (snapshot ? keep(JSON.parse(snapshot)) : forget())
        .then(() => takenUp && keptDrafts.takeOver(takenUp))
        .catch(() => toastError(NOT_KEPT));
    write();
    // Another tab may have taken this text over meanwhile.
    return browserTab.onReturn(write);
  }, [forget, keep, snapshot, takenUp]);

  // Kept text that was saved in an earlier editor, and has been changed in this one, is another permit.
  const isOurs = (_earlier, key) => !kept?.unanswered?.some(([, keptKey]) => keptKey === key);

  async function store(input, { record, edits }) {
    const stored = await (record ? permits.update(record, edits) : createOrCorrect(permits, input, isOurs));
    await forget();
    dispatch(storePermit(stored));
    form.reset(stored);
    setRestored(false);
    return stored;
  }

  const leaveFor = (params) =>
    openedOnPermit ? navigation.popTo('Permit', params) : navigation.replace('Permit', params);

  async function storeAndSubmit(input, changes) {
    const isStored = changes.record && Object.keys(changes.edits).length === 0;
    const draft = isStored ? changes.record : await store(input, changes);
    // Should the submit be refused, a reload must open this draft rather than a new one.
    navigation.setParams({ id: draft.id });
    return permits.submit(draft);
  }

  const mayGoOn = () =>
    !values.offeredPrecautions?.length || toInput(values).precautions.length > 0 || confirm(NO_PRECAUTIONS);

  async function save(announcement) {
    if (isIssuer && !(await mayGoOn())) return;
    setSending('save');
    const stored = await form.submit(store)();
    if (!stored) return;
    toastSuccess(announcement);
    leaveFor({ id: stored.id });
  }

  async function submit() {
    if (!(await mayGoOn())) return;
    setSending('submit');
    const submitted = await form.submit(storeAndSubmit, { judges: true })();
    if (submitted) leaveFor({ id: submitted.id, sign: 'issue' });
  }

  return {
    ...form,
    /** Sets fields to a chosen record, and remembers its name. */
    pick: (changes, { value, label }) =>
      form.patch({ ...changes, names: { ...values.names, [value]: label } }),
    known: Object.entries(values.names).map(([value, label]) => ({ value, label })),
    restored,
    mayBeSaved: form.mayBeSaved || kept?.unanswered?.length > 0,
    discard() {
      form.reset();
      setRestored(false);
    },
    sending: form.busy ? sending : null,
    save,
    submit,
  };
}
