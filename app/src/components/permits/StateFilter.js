import { PERMIT_STATES } from '@work-permit/rules';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../assets/theme/metrics';
import { PERMIT_STATE_LOOK } from '../../constants/permits';
import { joinParts } from '../../helpers/text';
import useWide from '../../hooks/ui/useWide';
import Chip from '../Chip';

/** One state or any. The chips wrap on a desk, where a mouse cannot drag them sideways. */
export default function StateFilter({ value, counts = {}, onChange }) {
  const wide = useWide();
  const chips = (
    <View role="radiogroup" aria-label="State" style={[styles.chips, wide && styles.wrapped]}>
      <Chip role="radio" label="Any state" selected={!value} onPress={() => onChange(undefined)} />
      {PERMIT_STATES.map((state) => (
        <Chip
          key={state}
          role="radio"
          {...PERMIT_STATE_LOOK[state]}
          label={joinParts(PERMIT_STATE_LOOK[state].label, counts[state])}
          selected={state === value}
          onPress={() => onChange(state)}
        />
      ))}
    </View>
  );
  if (wide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleeding}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  bleeding: { marginHorizontal: -space.lg },
  inset: { paddingHorizontal: space.lg },
});
