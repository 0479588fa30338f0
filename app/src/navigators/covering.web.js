import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

function Scene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

// In a browser the stack gives a covered screen `display: none`, where a virtual list measures every row as empty
// and so draws them all, and the tabs leave a covered screen in reach of the keyboard. A transparent presentation
// keeps the layout, and `visibility` does the hiding.
export default {
  stackOptions: { presentation: 'transparentModal' },
  screenLayout: ({ children }) => <Scene>{children}</Scene>,
};

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { visibility: 'hidden' } });
