import { useWindowDimensions } from 'react-native';

/** How much larger than usual the reader has set their text. */
export default function useTextScale() {
  return useWindowDimensions().fontScale;
}
