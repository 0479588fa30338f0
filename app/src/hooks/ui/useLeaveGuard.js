import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useDialogs from './useDialogs';
import useUnloadGuard from './useUnloadGuard';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};
const IN_DOUBT = {
  ...QUESTION,
  title: 'Leave without knowing?',
  message: 'No answer came, so what you sent may have been saved. Save again to be sure.',
  confirmLabel: 'Leave',
};

/** Asks before a screen with unsaved text is left. The function it returns navigates without asking. */
export default function useLeaveGuard(unsaved, { mayBeSaved } = {}) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirm(mayBeSaved ? IN_DOUBT : QUESTION)))
      navigation.dispatch(data.action);
  });

  useUnloadGuard(unsaved);

  return (navigate) => {
    released.current = true;
    navigate();
  };
}
