import { createNativeStackNavigator } from '@react-navigation/native-stack';
import useCurrentUser from '../hooks/session/useCurrentUser';
import AppFrame from './AppFrame';
import covering from './covering';
import openTo from './openTo';
import routes from './routes';
import usePreloading from './usePreloading';

const Stack = createNativeStackNavigator();

export default function RootStack({ stage }) {
  const user = useCurrentUser();
  const screens = routes.filter((route) => (route.stage ?? 'ready') === stage).filter(openTo(user));
  usePreloading(stage === 'ready');
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, ...covering.stackOptions }}
      screenLayout={covering.screenLayout}
      layout={(props) => <AppFrame {...props} />}
      // Keeps a link that was opened while signed out, and follows it after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {screens.map(({ name, load }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={() => load().default}
          getId={({ params }) => params?.id}
        />
      ))}
    </Stack.Navigator>
  );
}
