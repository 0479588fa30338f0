import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/theme/metrics';
import useCramped from '../../hooks/ui/useCramped';
import usePlantTime from '../../hooks/ui/usePlantTime';
import AppText from '../AppText';

/** The day in equal parts, each with the time at its middle. */
export default function DayHours({ day, style }) {
  const time = usePlantTime();
  const parts = useCramped() ? 3 : 6;
  return (
    <View aria-hidden style={[styles.hours, style]}>
      {Array.from({ length: parts }, (_, part) => (
        <AppText key={part} center variant="label" tone="muted" style={layout.fill}>
          {time.clock(day.from + ((part + 0.5) * (day.to - day.from)) / parts)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ hours: { flexDirection: 'row' } });
