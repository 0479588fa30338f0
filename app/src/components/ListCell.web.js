import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

export default function ListCell({ ref, index, onLayout, ...props }) {
  // A browser reports a layout late, and the list throws if by then it has no item at that index.
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = null);
  }, [onLayout]);

  // Reused cells lie in the page in any order, which the Tab key would follow.
  useLayoutEffect(() => {
    ref.current.style.setProperty('reading-order', index);
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref, index]);

  return <View ref={ref} onLayout={(event) => report.current?.(event)} {...props} />;
}
