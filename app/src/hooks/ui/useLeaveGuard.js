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

/** Asks before a screen with unsaved text is left. The function it returns navigates without asking. */
export default function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirm(QUESTION))) navigation.dispatch(data.action);
  });

  useUnloadGuard(unsaved);

  return (navigate) => {
    released.current = true;
    navigate();
  };
}
