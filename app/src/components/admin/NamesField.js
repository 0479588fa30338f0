import { LIMITS, nameKey, uniqueNames } from '@work-permit/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import Chip from '../Chip';
import IconButton from '../IconButton';
import TextField from '../TextField';

const MOST_SUGGESTIONS = 6;

/** A list of short texts. What is being typed already counts as its last entry, so Save never drops it. */
export default function NamesField({ label, value, onChange, suggestions = [], ...field }) {
  const [typed, setTyped] = useState('');
  const entered = typed.trim() ? value.slice(0, -1) : value;
  const offered = suggestions
    .filter((name) => !entered.some((other) => nameKey(other) === nameKey(name)))
    .filter((name) => nameKey(name).includes(nameKey(typed)))
    .slice(0, MOST_SUGGESTIONS);

  const change = (names, text) => {
    setTyped(text);
    onChange(text.trim() ? [...names, text.trim()] : names);
  };
  const addTyped = () => change(uniqueNames(value), '');

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={typed}
        onChange={(text) => change(entered, text)}
        onSubmitEditing={addTyped}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="done"
        maxLength={LIMITS.name}
        right={<IconButton icon="add-circle" tone="brand" label="Add to the list" onPress={addTyped} />}
        {...field}
      />
      {entered.length + offered.length > 0 && (
        <View style={styles.chips}>
          {entered.map((name) => (
            <Chip
              key={name}
              selected
              label={name}
              onRemove={() =>
                change(
                  entered.filter((other) => other !== name),
                  typed,
                )
              }
            />
          ))}
          {offered.map((name) => (
            <Chip key={name} icon="add" label={name} onPress={() => change([...entered, name], '')} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
