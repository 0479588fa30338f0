import { Children, isValidElement } from 'react';
import AppText from './AppText';

/** Sets bare text in the app's type, and lets elements through as they are. */
export default function Prose({ children, ...props }) {
  return Children.toArray(children).some(isValidElement) ? (
    children
  ) : (
    <AppText {...props}>{children}</AppText>
  );
}
