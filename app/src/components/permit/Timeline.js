import { StyleSheet } from 'react-native';
import Card from '../Card';
import TimelineRow from './TimelineRow';

export default function Timeline({ label, rows }) {
  return (
    <Card role="list" label={label} style={styles.card}>
      {rows.map(({ id, ...row }, index) => (
        <TimelineRow key={id} {...row} last={index === rows.length - 1} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
