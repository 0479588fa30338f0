import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useInTabs from './useInTabs';
import useWide from './useWide';

/** The room to leave for the home bar, which is none where the tab bar already leaves it. */
export default function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useInTabs();
  const wide = useWide();
  return inTabs && !wide ? 0 : bottom;
}
