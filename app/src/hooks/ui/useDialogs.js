import { useContext } from 'react';
import { DialogContext } from '../../components/dialogs/DialogProvider';

export default function useDialogs() {
  return useContext(DialogContext);
}
