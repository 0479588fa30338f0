import { useNavigation } from '@react-navigation/native';
import useDialogs from '../ui/useDialogs';
import useKeptDraft from './useKeptDraft';

const QUESTION = {
  title: 'Your last changes are not saved',
  message: 'They are not part of this draft. Open the editor to submit it with them, or to discard them.',
  confirmLabel: 'Continue editing',
};

/** Wraps Submit, which would freeze a draft without the changes that are kept on this device. */
export default function useUnsavedQuestion(permit) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { kept } = useKeptDraft({ permit });
  return (submit) => async () => {
    if (!kept) submit();
    else if (await confirm(QUESTION)) navigation.navigate('PermitEditor', { id: permit.id });
  };
}
