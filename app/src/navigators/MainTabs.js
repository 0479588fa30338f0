import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useWide from '../hooks/ui/useWide';
import covering from './covering';
import TabBar from './TabBar';
import useTabs from './useTabs';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  const tabs = useTabs();
  const wide = useWide();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={covering.screenLayout}
      tabBar={({ state, navigation }) =>
        wide ? null : (
          <TabBar
            tabs={tabs}
            current={state.routes[state.index].name}
            onOpen={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
