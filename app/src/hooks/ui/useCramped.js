import { useWindowDimensions } from 'react-native';
import { NARROWEST } from '../../assets/theme/metrics';
import useTextScale from './useTextScale';

/** Whether large text leaves a line less room than the narrowest phone has. */
export default function useCramped() {
  return useWindowDimensions().width / useTextScale() < NARROWEST;
}
