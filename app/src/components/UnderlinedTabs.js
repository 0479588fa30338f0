import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function UnderlinedTabs({ tabs, value, onChange }) {
  const { colours } = useTheme();
  return (
    <View style={[styles.strip, { borderColor: colours.border }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {tabs.map(({ key, label, count }) => {
          const selected = key === value;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              aria-label={count ? `${label}, ${count}` : label}
              onPress={() => onChange(key)}
              style={[styles.tab, { borderColor: selected ? colours.brand : 'transparent' }]}
            >
              <AppText variant="strong" tone={selected ? 'brand' : 'muted'}>
                {label}
              </AppText>
              {count ? (
                <View style={[styles.count, { backgroundColor: selected ? colours.peach : colours.border }]}>
                  <AppText variant="label" colour={selected ? colours.onPeach : colours.muted}>
                    {count}
                  </AppText>
                </View>
              ) : null}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  tab: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    outlineOffset: -2,
  },
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
