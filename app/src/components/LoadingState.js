import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';

export default function LoadingState({ label = 'Loading' }) {
  const { colours } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colours.brand} aria-label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, justifyContent: 'center', padding: space.xxl } });
