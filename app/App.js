import { SafeAreaProvider } from 'react-native-safe-area-context';
import ThemeProvider from './src/assets/theme/ThemeProvider';
import PushProvider from './src/components/alerts/PushProvider';
import DialogProvider from './src/components/dialogs/DialogProvider';
import Toasts from './src/components/Toasts';
import AppNavigation from './src/navigators/AppNavigation';
import { GestureHost } from './src/navigators/hosts';
import DataProvider from './src/redux/DataProvider';

export default function App() {
  return (
    <GestureHost>
      <SafeAreaProvider>
        <ThemeProvider>
          <DataProvider>
            <PushProvider>
              <DialogProvider>
                <AppNavigation />
                <Toasts />
              </DialogProvider>
            </PushProvider>
          </DataProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHost>
  );
}
