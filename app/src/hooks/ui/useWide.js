import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../../assets/theme/metrics';

export default function useWide() {
  return useWindowDimensions().width >= WIDE_FROM;
}
