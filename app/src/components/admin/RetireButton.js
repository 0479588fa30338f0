import { capitalised } from '@work-permit/rules';
import useConfirmedAction from '../../hooks/admin/useConfirmedAction';
import useServerAction from '../../hooks/server/useServerAction';
import Button from '../Button';

export const isRetired = ({ retire }, record) =>
  Object.entries(retire.off).every(([name, value]) => record[name] === value);

export default function RetireButton({ register, record }) {
  const { api, noun, retire } = register;
  const putAway = useConfirmedAction(
    {
      title: `${retire.verb} ${record.name ?? `this ${noun}`}?`,
      message: [retire.warning, retire.effect].filter(Boolean).join('\n\n'),
      confirmLabel: retire.verb,
      danger: true,
    },
    () => api.update(record, retire.off),
    { success: `${capitalised(noun)} ${retire.state.toLowerCase()}` },
  );
  const restore = useServerAction(() => api.update(record, retire.on), {
    success: `${capitalised(noun)} restored`,
  });

  return isRetired(register, record) ? (
    <Button
      small
      kind="outlined"
      icon="refresh"
      label={`Restore ${noun}`}
      busy={restore.busy}
      onPress={restore.run}
    />
  ) : (
    <Button small kind="dangerOutlined" icon="archive" label={`${retire.verb} ${noun}`} {...putAway} />
  );
}
