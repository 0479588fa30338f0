import users from '../../api/users';
import { toastSuccess } from '../../helpers/toast';
import useConfirmedAction from '../../hooks/admin/useConfirmedAction';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';

export default function BarButton({ person }) {
  const { askReason } = useDialogs();
  const lift = useConfirmedAction(
    {
      title: `Lift the bar on ${person.name}?`,
      message: 'They can be named on permits and check in again.',
      confirmLabel: 'Lift the bar',
    },
    () => users.unbar(person),
    { success: 'The bar is lifted' },
  );

  async function bar() {
    const barred = await askReason({
      title: `Bar ${person.name}?`,
      message: 'They cannot check in on any permit. They and their company’s supervisor can read the reason.',
      confirmLabel: 'Bar',
      danger: true,
      onSubmit: (reason) => users.bar(person.id, reason),
    });
    if (barred) toastSuccess(`${person.name} is barred`);
  }

  return person.barred ? (
    <Button small kind="outlined" icon="lock-open" label="Lift the bar" {...lift} />
  ) : (
    <Button small kind="dangerOutlined" icon="ban" label="Bar from the plant" onPress={bar} />
  );
}
