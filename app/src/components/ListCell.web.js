import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import useLayoutReport from '../hooks/ui/useLayoutReport';

export default function ListCell({ ref, index, onLayout, ...props }) {
  // Reused cells lie in the page in any order, which the Tab key would follow.
  useLayoutEffect(() => {
    ref.current.style.setProperty('reading-order', index);
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref, index]);

  return <View ref={ref} onLayout={useLayoutReport(onLayout)} {...props} />;
}
