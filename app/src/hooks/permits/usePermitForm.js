import { useNavigation } from '@react-navigation/native';
import { permitSchema } from '@work-permit/rules';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import permits from '../../api/permits';
import { requestSchema, toInput, valuesOf } from '../../helpers/permitDraft';
import { toastError, toastSuccess } from '../../helpers/toast';
import { storePermit } from '../../redux/permitCache';
import useDialogs from '../ui/useDialogs';
import useForm from '../ui/useForm';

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
  const form = useForm(isIssuer ? permitSchema : requestSchema(), saved, { toInput, restored: kept });
  const [restored, setRestored] = useState(Boolean(kept));
  const [sending, setSending] = useState(null);
  const [openedOnPermit] = useState(Boolean(permit));
  const { dirty, values } = form;

  useEffect(() => {
    (dirty ? keep(values) : forget()).catch(() => toastError(NOT_KEPT));
  }, [dirty, forget, keep, values]);

  async function store(input) {
    const stored = await (permit ? permits.update(permit.id, input) : permits.create(input));
    await forget();
    dispatch(storePermit(stored));
    form.reset(valuesOf(stored));
    setRestored(false);
    return stored;
  }

  const leaveFor = (params) =>
    openedOnPermit ? navigation.popTo('Permit', params) : navigation.replace('Permit', params);

  async function storeAndSubmit(input) {
    const { id } = await store(input);
    // Should the submit be refused, the next try must change this draft rather than make another.
    navigation.setParams({ id });
    return permits.submit(id);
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
    const submitted = await form.submit(storeAndSubmit)();
    if (submitted) leaveFor({ id: submitted.id, sign: 'issue' });
  }

  return {
    ...form,
    /** Sets fields to a chosen record, and remembers its name. */
    pick: (changes, { value, label }) =>
      form.patch({ ...changes, names: { ...values.names, [value]: label } }),
    known: Object.entries(values.names).map(([value, label]) => ({ value, label })),
    restored,
    discard() {
      form.reset(saved);
      setRestored(false);
    },
    sending: form.busy ? sending : null,
    save,
    submit,
  };
}
