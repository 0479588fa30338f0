import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { layout } from '../assets/theme/metrics';
import useWide from '../hooks/ui/useWide';
import routes from './routes';
import SideRail from './SideRail';

function currentTab({ routes: [bottom, above] }, home) {
  const linked = routes.find((route) => route.name === above?.name);
  return getFocusedRouteNameFromRoute(bottom) ?? linked?.tab ?? home;
}

/** What stays in place around the stack of screens. */
export default function AppFrame({ state, navigation, children }) {
  const wide = useWide();
  const home = useSelector(({ session }) => session.homeTab);
  const signedIn = state.routeNames.includes('Tabs');
  return (
    <View style={styles.frame}>
      {signedIn && wide && (
        <SideRail
          current={currentTab(state, home)}
          onOpen={(screen) => navigation.popTo('Tabs', { screen })}
        />
      )}
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
