import { StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';

/** The links at the foot of a callout. */
export default function LinkRow({ children }) {
  return <View style={styles.links}>{children}</View>;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginBottom: -space.md },
});
