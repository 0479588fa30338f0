import { StyleSheet, View } from 'react-native';

export default function TopLayer({ children }) {
  return <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>;
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
