import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../assets/theme/metrics';
import useTheme from '../assets/theme/useTheme';
import useSessionStage from '../hooks/session/useSessionStage';
import useInTabs from '../hooks/ui/useInTabs';
import useWide from '../hooks/ui/useWide';
import AlertBanner from './alerts/AlertBanner';
import ConnectionBar from './ConnectionBar';
import TitleBar from './TitleBar';

/** The frame of every screen. `bare` leaves out the title bar, and `fluid` lets it span a wide window. */
export default function Screen({ title, back, actions, bare, fluid, children }) {
  const { colours } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const inTabs = useInTabs();
  const bars = useSessionStage() === 'ready' && (
    <>
      <ConnectionBar />
      <AlertBanner />
    </>
  );
  const canLeave = back ?? (!inTabs && navigation.canGoBack());

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        { backgroundColor: colours.ground, paddingLeft: wide ? 0 : insets.left, paddingRight: insets.right },
        bare && { paddingTop: insets.top },
      ]}
    >
      {wide && bars}
      {!bare && (
        <TitleBar
          title={title}
          actions={actions}
          fluid={fluid}
          onBack={canLeave ? () => navigation.goBack() : undefined}
        />
      )}
      {!wide && bars}
      <View role="main" style={layout.fill}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
