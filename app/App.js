import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ThemeProvider from './src/assets/theme/ThemeProvider';
import PushProvider from './src/components/alerts/PushProvider';
import DialogProvider from './src/components/dialogs/DialogProvider';
import Toasts from './src/components/Toasts';
import AppNavigation from './src/navigators/AppNavigation';
import DataProvider from './src/redux/DataProvider';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <DataProvider>
            <DialogProvider>
              <PushProvider>
                <AppNavigation />
              </PushProvider>
              <Toasts />
            </DialogProvider>
          </DataProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
