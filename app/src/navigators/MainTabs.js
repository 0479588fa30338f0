import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useWide from '../hooks/ui/useWide';
import covering from './covering';
import TabBar from './TabBar';
import useHomeTab from './useHomeTab';
import useTabs from './useTabs';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  const tabs = useTabs();
  const home = useHomeTab();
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
