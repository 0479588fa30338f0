import { View } from 'react-native';
import useLayoutReport from '../hooks/ui/useLayoutReport';

export default function ListCell({ index, onLayout, ...props }) {
  return <View onLayout={useLayoutReport(onLayout)} {...props} />;
}
