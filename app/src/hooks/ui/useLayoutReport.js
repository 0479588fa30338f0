import { useLayoutEffect, useRef } from 'react';

/** A list cell's layout is reported late, and the list throws if by then it has no item at that index. */
export default function useLayoutReport(onLayout) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = null);
  }, [onLayout]);
  return (event) => report.current?.(event);
}
