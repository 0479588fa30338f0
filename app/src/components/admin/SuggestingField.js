import { nameKey, searchKey } from '@work-permit/rules';
import { StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import Chip from '../Chip';
import TextField from '../TextField';

const MOST_SUGGESTIONS = 6;

/** Free text, with the names already in use one tap away so that they keep one spelling. */
export default function SuggestingField({ suggestions, ...field }) {
  const isKnown = suggestions.some((name) => nameKey(name) === nameKey(field.value));
  const offered = isKnown
    ? []
    : suggestions.filter((name) => searchKey(name).includes(searchKey(field.value)));
  return (
    <View style={styles.field}>
      <TextField {...field} />
      {offered.length > 0 && (
        <View style={styles.chips}>
          {offered.slice(0, MOST_SUGGESTIONS).map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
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
