import alerts from '../../api/alerts';
import { toastSuccess } from '../../helpers/toast';
import useServerAction from '../server/useServerAction';
import useDialogs from '../ui/useDialogs';

export default function useAlertActions(alert) {
  const { confirm, askReason } = useDialogs();
  const resolving = useServerAction(alerts.resolve, { success: 'Alert resolved' });

  async function acknowledge() {
    const sent = await askReason({
      title: 'Acknowledge this alert',
      message: alert.message,
      label: 'Note',
      placeholder: 'What is being done about it',
      confirmLabel: 'Acknowledge',
      onSubmit: (note) => alerts.acknowledge(alert, note),
    });
    if (sent) toastSuccess('Alert acknowledged');
  }

  async function resolve() {
    const sure = await confirm({
      title: 'Resolve this alert?',
      message: `${alert.message} Resolving closes the alert in your name.`,
      confirmLabel: 'Resolve',
    });
    if (sure) await resolving.run(alert);
  }

  return { acknowledge, resolve, resolving: resolving.busy };
}
