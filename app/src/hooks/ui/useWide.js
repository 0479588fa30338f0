import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../../assets/theme/metrics';
import useTextScale from './useTextScale';

export default function useWide() {
  return useWindowDimensions().width / Math.max(1, useTextScale()) >= WIDE_FROM;
}
