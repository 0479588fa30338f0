import { useState } from 'react';
import ChoiceSheet from '../ChoiceSheet';
import IconButton from '../IconButton';

const WHOLE_PLANT = { value: 'plant', label: 'The whole plant' };

export default function RollAreaChoice({ areas, areaId, onChange }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="options-outline" label="Choose an area" onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        title="Call the roll of"
        options={[WHOLE_PLANT, ...areas.map(({ id, name }) => ({ value: id, label: name }))]}
        value={areaId ?? WHOLE_PLANT.value}
        onChange={(value) => onChange(value === WHOLE_PLANT.value ? undefined : value)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
