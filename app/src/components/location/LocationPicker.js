import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import registers from '../../constants/registers';
import { chosenValues, toggled } from '../../helpers/choices';
import useRecords from '../../hooks/admin/useRecords';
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
  const [heldIds, hold] = useState([]);
  const offBoardIds = useSelector(
    (state) => [...new Set([...chosen, ...heldIds])].filter((id) => loaded && !selectRow(state, id)),
    shallowEqual,
  );
  const archived = useRecords(registers.locations, offBoardIds);
  const offBoardName = (id) =>
    archived.find((location) => location.id === id)?.name ?? (loaded ? 'An archived location' : '…');
  const text = useSelector((state) =>
    chosen.map((id) => selectRow(state, id)?.name ?? offBoardName(id)).join(', '),
  );

  const show = () => {
    hold(chosen);
    setOpen(true);
  };
  const close = () => setOpen(false);
  const pick = (option) => {
    if (multiple || option.value !== value)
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
        onPress={show}
        onClear={clearable ? () => onChange(multiple ? [] : null) : undefined}
      />
      <Sheet
        list
        visible={open}
        title={label}
        onClose={close}
        footer={multiple && <Button label="Done" onPress={close} />}
      >
        <LocationChoices
          key={loaded}
          chosen={chosen}
          held={offBoardIds.map((id) => ({ value: id, label: offBoardName(id) }))}
          multiple={multiple}
          except={except}
          onPick={pick}
        />
      </Sheet>
    </Field>
  );
}
