import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import everyPage from '../../api/everyPage';
import signingKeys from '../../api/signingKeys';
import { SIGNING_METHODS } from '../../constants/signing';
import { keyDropped } from '../../redux/sessionSlice';
import { enrolKey, selectKey, selectSigner } from '../../redux/signing';
import useServerAction from '../server/useServerAction';
import useServerQuery from '../server/useServerQuery';
import usePlant from '../session/usePlant';

/** A key can be revoked from elsewhere. With no connection, it is taken to be good. */
function useDropIfRevoked(method, key) {
  const dispatch = useDispatch();
  const { data: isRevoked } = useServerQuery(
    ['key revoked', key?.id],
    async () => !(await everyPage(signingKeys.list)).some(({ id, revokedAt }) => id === key.id && !revokedAt),
    { enabled: Boolean(key) },
  );
  useEffect(() => {
    if (isRevoked) dispatch(keyDropped(method));
  }, [dispatch, isRevoked, method]);
}

/** How this device signs, whether it is ready to, and the way to make it so. */
export default function useSigningKey() {
  const dispatch = useDispatch();
  const plant = usePlant();
  const { method } = useSelector(selectSigner);
  const key = useSelector(selectKey);
  useDropIfRevoked(method, key);
  const enrolment = useServerAction(() => dispatch(enrolKey()), { quiet: true });
  return {
    method,
    wording: SIGNING_METHODS[method],
    allowed: method !== 'passkey' || plant.browserSigning,
    key,
    enrol: () => enrolment.run(),
    enrolling: enrolment.busy,
    error: key ? null : enrolment.error,
  };
}
