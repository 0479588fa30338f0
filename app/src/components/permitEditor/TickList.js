import { nameKey, uniqueNames } from '@work-permit/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { withEntry } from '../../helpers/permitDraft';
import CheckRow from '../CheckRow';
import Field from '../Field';
import IconButton from '../IconButton';
import TextField from '../TextField';

const FIXED = { value: true, disabled: true, description: 'Known at this location' };

/**
 * Entries to tick, and a box for others. `field` holds the ticked ones and `other` the text of the box.
 * Entries `ofLocation` are on every permit there, so they cannot be unticked.
 */
export default function TickList({ label, noun, ofLocation = [], suggestions, field, other }) {
  const { value: ticked, onChange, error } = field;
  // An entry stays listed once unticked, so that a slip of the thumb loses no text.
  const [everTicked, setEverTicked] = useState(ticked);
  const entries = uniqueNames([...ofLocation, ...suggestions, ...everTicked, ...ticked]);
  const allBut = (entry) => ticked.filter((each) => nameKey(each) !== nameKey(entry));

  const add = () => {
    onChange(withEntry(ticked, other.value));
    setEverTicked(withEntry(everTicked, other.value));
    other.onChange('');
  };
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label}>
        {entries.map((entry) => (
          <CheckRow
            key={entry}
            label={entry}
            value={allBut(entry).length < ticked.length}
            {...(ofLocation.includes(entry) && FIXED)}
            onChange={(on) => onChange(on ? [...ticked, entry] : allBut(entry))}
          />
        ))}
      </View>
      <TextField
        aria-label={`Another ${noun}`}
        placeholder={entries.length > 0 ? 'Add another' : 'Add one'}
        enterKeyHint="done"
        onSubmitEditing={add}
        right={<IconButton icon="add-circle" tone="brand" label={`Add ${noun}`} onPress={add} />}
        {...other}
      />
    </Field>
  );
}
