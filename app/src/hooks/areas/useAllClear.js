import { toastSuccess } from '../../helpers/toast';
import useDialogs from '../ui/useDialogs';

export default function useAllClear() {
  const { askReason } = useDialogs();
  return async (where, send) => {
    const given = await askReason({
      title: `Give the all-clear in ${where}?`,
      message: 'This resumes nothing. Each suspended permit stays so until it is resumed.',
      confirmLabel: 'Give all-clear',
      onSubmit: send,
    });
    if (given) toastSuccess('All-clear given');
  };
}
