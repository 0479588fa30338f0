import { useNavigation } from '@react-navigation/native';
import { toastSuccess } from '../../helpers/toast';
import useForm from '../../hooks/ui/useForm';
import Body from '../Body';
import Button from '../Button';
import UploadProgress from '../files/UploadProgress';

/** Fields above a Save button, for a `record` or a new one. `save` sends as in `useForm`, and then the screen closes. */
export default function EditForm({
  schema,
  record,
  valuesOf,
  toInput,
  wordsFor,
  save,
  saveLabel = 'Save',
  needsEdit,
  judges,
  success,
  onSaved,
  children,
}) {
  const navigation = useNavigation();
  const form = useForm(schema, valuesOf(record), { toInput, record, valuesOf, wordsFor });

  async function saveAndClose(input, changes) {
    const saved = await save(input, changes);
    toastSuccess(success);
    form.leave(() => (onSaved ? onSaved(saved) : navigation.goBack()));
  }

  return (
    <Body
      locked={form.locked}
      footer={
        <>
          <UploadProgress uploads={form.uploads} />
          <Button
            icon="checkmark"
            label={saveLabel}
            busy={form.busy}
            disabled={needsEdit && !form.dirty}
            onPress={form.submit(saveAndClose, { judges })}
          />
        </>
      }
    >
      {children(form)}
    </Body>
  );
}
