import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import fonts from '../assets/fonts';
import useTheme from '../assets/theme/useTheme';
import useSessionStage from '../hooks/session/useSessionStage';
import finishLaunch from './finishLaunch';
import { SheetHost } from './hosts';
import linking from './linking';
import RootStack from './RootStack';

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Work Permit` : 'Work Permit'),
};

export default function AppNavigation() {
  const { dark, colours } = useTheme();
  const [fontsLoaded, fontFailure] = useFonts(fonts);
  const stage = useSessionStage();
  if (stage === 'loading' || !(fontsLoaded || fontFailure)) return null;

  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colours.ground, card: colours.card } };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={finishLaunch}
    >
      <SheetHost>
        <RootStack stage={stage} />
      </SheetHost>
    </NavigationContainer>
  );
}
