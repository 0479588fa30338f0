import { useState } from 'react';
import { asOption, chosenValues } from '../helpers/choices';
import ChoiceSheet from './ChoiceSheet';
import Field from './Field';
import PickerButton from './PickerButton';

/** `known` names values that were chosen earlier and that a server `source` may not have fetched. */
export default function ChoiceField({
  label,
  error,
  hint,
  placeholder = 'Choose',
  clearable,
  disabled,
  known = [],
  onChange,
  ...choice
}) {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState([]);
  // What was chosen when the sheet opened keeps its row, so that dropping it moves nothing under the finger.
  const [heldValues, hold] = useState([]);
  const chosen = chosenValues(choice.value).filter((value) => value !== '');
  const named = [...(choice.options ?? []), ...known, ...picked].map(asOption);
  const nameOf = (value) =>
    named.find((option) => option.value === value)?.label ?? (choice.source ? '…' : value);

  const show = () => {
    hold(chosen);
    setOpen(true);
  };
  const change = (value, option) => {
    setPicked([...picked, option]);
    onChange(value, option);
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <PickerButton
        label={label}
        text={chosen.map(nameOf).join(', ')}
        placeholder={placeholder}
        icon="chevron-down"
        error={error}
        disabled={disabled}
        onPress={show}
        onClear={clearable ? () => onChange(choice.multiple ? [] : null) : undefined}
      />
      <ChoiceSheet
        {...choice}
        visible={open}
        onClose={() => setOpen(false)}
        title={label}
        held={heldValues.map((value) => ({ value, label: nameOf(value) }))}
        onChange={change}
      />
    </Field>
  );
}
