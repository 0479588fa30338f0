import { useDispatch, useSelector } from 'react-redux';
import signingKeys from '../../api/signingKeys';
import { SIGNING_METHODS } from '../../constants/signing';
import { joinParts } from '../../helpers/text';
import usePagedList from '../../hooks/server/usePagedList';
import useServerAction from '../../hooks/server/useServerAction';
import useDialogs from '../../hooks/ui/useDialogs';
import usePlantTime from '../../hooks/ui/usePlantTime';
import { keyDropped } from '../../redux/sessionSlice';
import Button from '../Button';
import MenuRow from '../MenuRow';
import RowSection from './RowSection';

const REVOKE = {
  title: 'Revoke this key?',
  message:
    'It can no longer sign, and signatures still queued with it will be refused. Those already confirmed stay valid.',
  confirmLabel: 'Revoke',
  danger: true,
};

export default function SigningKeyRows() {
  const dispatch = useDispatch();
  const time = usePlantTime();
  const { confirm } = useDialogs();
  const keysHere = useSelector((state) => state.session.keys);
  const list = usePagedList('signing-keys', signingKeys.list);
  const isHere = (key) => keysHere[key.method]?.id === key.id;
  const revoke = useServerAction((key) => signingKeys.revoke(key.id), {
    success: 'Key revoked',
    onSuccess: (_, key) => isHere(key) && dispatch(keyDropped(key.method)),
  });

  return (
    <RowSection title="Signing keys" list={list}>
      {(key) => {
        const { name, icon } = SIGNING_METHODS[key.method];
        const label = key.label ?? 'Unnamed device';
        const history = key.revokedAt
          ? `Revoked: ${time.moment(key.revokedAt)}`
          : `Added: ${time.moment(key.createdAt)}`;
        return (
          <MenuRow
            key={key.id}
            icon={icon}
            tone={key.revokedAt ? 'neutral' : 'brand'}
            label={label}
            description={`${joinParts(isHere(key) && 'This device', name)}\n${history}`}
            right={
              !key.revokedAt && (
                <Button
                  small
                  kind="plain"
                  label="Revoke"
                  accessibilityLabel={`Revoke the key of ${label}`}
                  onPress={async () => (await confirm(REVOKE)) && revoke.run(key)}
                />
              )
            }
          />
        );
      }}
    </RowSection>
  );
}
