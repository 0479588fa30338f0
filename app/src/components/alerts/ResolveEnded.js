import { LIMITS } from '@work-permit/rules';
import alertsApi from '../../api/alerts';
import { joinParts, plural } from '../../helpers/text';
import { toastSuccess } from '../../helpers/toast';
import useServerAction from '../../hooks/server/useServerAction';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';

const MOST_NAMED = 8;

export const endedAmong = (alerts) =>
  alerts.filter(({ endedAt, actions }) => endedAt && actions.includes('resolve')).slice(0, LIMITS.page);

export default function ResolveEnded({ alerts }) {
  const { confirm } = useDialogs();
  const resolving = useServerAction(alertsApi.resolveEnded, {
    onSuccess: ({ resolvedIds }) => toastSuccess(`${plural(resolvedIds.length, 'alert')} resolved`),
  });

  async function resolve() {
    const named = alerts
      .slice(0, MOST_NAMED)
      .map(({ title, locationName }) => joinParts(title, locationName));
    const rest = alerts.length > MOST_NAMED ? [`and ${alerts.length - MOST_NAMED} more`] : [];
    const sure = await confirm({
      title: `Resolve ${alerts.length} alerts that have ended?`,
      message: [...named, ...rest, '', 'They are closed in your name.'].join('\n'),
      confirmLabel: 'Resolve',
    });
    if (sure) resolving.run(alerts.map(({ id }) => id));
  }
  return (
    <Button
      icon="checkmark-done"
      label={`Resolve ${alerts.length} ended`}
      busy={resolving.busy}
      onPress={resolve}
    />
  );
}
