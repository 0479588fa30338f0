import Uncounted from '../../components/areas/Uncounted';
import { toastSuccess } from '../../helpers/toast';
import useDialogs from '../ui/useDialogs';

export default function useAllClear() {
  const { askReason } = useDialogs();
  return async (where, areaIds, send) => {
    const given = await askReason({
      title: `Give the all-clear in ${where}?`,
      message:
        'This ends the roll call, and resumes nothing. Each suspended permit stays so until it is resumed.',
      notice: <Uncounted areaIds={areaIds} />,
      confirmLabel: 'Give all-clear',
      onSubmit: send,
    });
    if (given) toastSuccess('All-clear given');
  };
}
