import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { editedFields } from '../../helpers/records';
import { toastSuccess } from '../../helpers/toast';
import useForm from '../../hooks/ui/useForm';
import useLeaveGuard from '../../hooks/ui/useLeaveGuard';
import Body from '../Body';
import Button from '../Button';

const asTyped = (values) => values;

/** Fields above a Save button. `save` gets the whole input and its edited part, and then the screen closes. */
export default function EditForm({
  schema,
  initialValues,
  toInput = asTyped,
  save,
  saveLabel = 'Save',
  needsEdit,
  success,
  onSaved,
  children,
}) {
  const navigation = useNavigation();
  const [opened] = useState(initialValues);
  const form = useForm(schema, opened, { toInput });
  const leave = useLeaveGuard(form.dirty);

  const submit = form.submit(async (input) => {
    const saved = await save(input, editedFields(toInput(opened), input));
    toastSuccess(success);
    leave(() => (onSaved ? onSaved(saved) : navigation.goBack()));
  });

  return (
    <Body
      footer={
        <Button
          icon="checkmark"
          label={saveLabel}
          busy={form.busy}
          disabled={needsEdit && !form.dirty}
          onPress={submit}
        />
      }
    >
      {children(form)}
    </Body>
  );
}
