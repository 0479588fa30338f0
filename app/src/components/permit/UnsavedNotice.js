import { useNavigation } from '@react-navigation/native';
import useKeptDraft from '../../hooks/permits/useKeptDraft';
import Callout from '../Callout';

/** Keeps a draft from being submitted by someone who believes that their last changes are in it. */
export default function UnsavedNotice({ permit }) {
  const navigation = useNavigation();
  const { kept } = useKeptDraft({ permit });
  if (!kept) return null;
  return (
    <Callout
      tone="warning"
      icon="pencil"
      title="You have changes that are not saved"
      action={{
        label: 'Continue editing',
        onPress: () => navigation.navigate('PermitEditor', { id: permit.id }),
      }}
    >
      They are kept on this device, and are not part of the draft below.
    </Callout>
  );
}
