import { useState } from 'react';
import { useSelector } from 'react-redux';
import { chosenValues, toggled } from '../../helpers/choices';
import { selectRow } from '../../redux/boardSlice';
import Button from '../Button';
import Field from '../Field';
import PickerButton from '../PickerButton';
import Sheet from '../Sheet';
import LocationChoices from './LocationChoices';

/** Picks one location or several from the board's rows, by search, by recent use or by distance. */
export default function LocationPicker({
  label,
  value,
  onChange,
  error,
  hint,
  placeholder,
  multiple,
  clearable,
  disabled,
  except,
}) {
  const [open, setOpen] = useState(false);
  const chosen = chosenValues(value).filter(Boolean);
  const loaded = useSelector(({ board }) => board.loaded);
  const unknown = loaded ? 'An archived location' : '…';
  const text = useSelector((state) => chosen.map((id) => selectRow(state, id)?.name ?? unknown).join(', '));

  const close = () => setOpen(false);
  const pick = (option) => {
    onChange(multiple ? toggled(chosen, option.value) : option.value, option);
    if (!multiple) close();
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <PickerButton
        label={label}
        text={text}
        placeholder={placeholder}
        icon="chevron-down"
        error={error}
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={clearable ? () => onChange(multiple ? [] : null) : undefined}
      />
      <Sheet
        list
        visible={open}
        title={label}
        onClose={close}
        footer={multiple && <Button label="Done" onPress={close} />}
      >
        <LocationChoices key={loaded} chosen={chosen} multiple={multiple} except={except} onPick={pick} />
      </Sheet>
    </Field>
  );
}
