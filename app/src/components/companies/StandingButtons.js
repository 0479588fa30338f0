import { StyleSheet } from 'react-native';
import companies from '../../api/companies';
import { space } from '../../assets/theme/metrics';
import { toastSuccess } from '../../helpers/toast';
import useConfirmedAction from '../../hooks/admin/useConfirmedAction';
import useDialogs from '../../hooks/ui/useDialogs';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

export default function StandingButtons({ company }) {
  const { id, name, status } = company;
  const { askReason } = useDialogs();
  const approval = useConfirmedAction(
    {
      title: `Approve ${name}?`,
      message:
        status === 'suspended'
          ? 'Its suspended permits stay suspended until each one is resumed.'
          : 'It can work while its contract and its papers are in date.',
      confirmLabel: 'Approve',
    },
    () => companies.update(company, { status: 'approved' }),
    { success: `${name} is approved` },
  );

  async function suspend() {
    const suspended = await askReason({
      title: `Suspend ${name}?`,
      message: 'Its active permits and its subcontractors’ stop at once, and their crews are told to leave.',
      confirmLabel: 'Suspend',
      danger: true,
      onSubmit: (reason) => companies.suspend(id, reason),
    });
    if (suspended) toastSuccess(`${name} is suspended`);
  }

  return (
    <ButtonRow style={styles.row}>
      {status !== 'suspended' && (
        <Button small kind="dangerOutlined" icon="pause-circle" label="Suspend" onPress={suspend} />
      )}
      {status !== 'approved' && <Button small icon="checkmark-circle" label="Approve" {...approval} />}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: space.xs } });
