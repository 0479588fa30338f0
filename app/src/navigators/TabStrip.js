import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { layout, radius, space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import AppText from '../components/AppText';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Slider from './Slider';
import useTabs from './useTabs';

const TAB_HEIGHT = 54;

function Tab({ tab, vertical, selected, onPress }) {
  const { colours } = useTheme();
  const badge = useSelector(({ session }) => tab.count?.(session.inbox));
  const ink = selected ? colours.onPeach : colours.muted;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? `${tab.label}, ${badge}` : tab.label}
      onPress={onPress}
      style={[styles.tab, vertical ? styles.railTab : styles.barTab]}
    >
      <Icon name={tab.icon} size={22} colour={ink} />
      <AppText
        variant="strong"
        colour={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={vertical ? layout.fill : styles.caption}
      >
        {tab.label}
      </AppText>
      <CountBadge count={badge} style={!vertical && styles.perched} />
    </Touchable>
  );
}

/** The tabs in a row or a column, with a pill that springs to the current one. */
export default function TabStrip({ current, onOpen, vertical }) {
  const { colours } = useTheme();
  const tabs = useTabs();
  const [width, setWidth] = useState(0);
  const index = tabs.findIndex((tab) => tab.name === current);
  const step = vertical ? TAB_HEIGHT : width / tabs.length;
  return (
    <View
      role="tablist"
      style={!vertical && styles.row}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {step > 0 && index >= 0 && (
        <Slider
          vertical={vertical}
          offset={step * index}
          style={[styles.pill, { width: vertical ? '100%' : step, backgroundColor: colours.peach }]}
        />
      )}
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          tab={tab}
          vertical={vertical}
          selected={tab.name === current}
          onPress={() => onOpen(tab.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  pill: { position: 'absolute', height: TAB_HEIGHT, borderRadius: radius.pill },
  tab: { height: TAB_HEIGHT, alignItems: 'center', borderRadius: radius.pill },
  barTab: { flex: 1, justifyContent: 'center' },
  railTab: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
  perched: { position: 'absolute', top: 1, left: '55%' },
});
