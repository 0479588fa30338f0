import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import useWide from '../hooks/ui/useWide';
import covering from './covering';
import TabBar from './TabBar';
import useTabs from './useTabs';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  const tabs = useTabs();
  const home = useSelector(({ session }) => session.homeTab);
  const wide = useWide();
  return (
    <Tabs.Navigator
      initialRouteName={home}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={covering.screenLayout}
      tabBar={({ state, navigation }) =>
        wide ? null : (
          <TabBar current={state.routes[state.index].name} onOpen={(name) => navigation.navigate(name)} />
        )
      }
    >
      {tabs.map(({ name, load }) => (
        <Tabs.Screen key={name} name={name} getComponent={() => load().default} />
      ))}
    </Tabs.Navigator>
  );
}
