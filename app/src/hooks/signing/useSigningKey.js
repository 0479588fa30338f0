import { useDispatch, useSelector } from 'react-redux';
import { SIGNING_METHODS } from '../../constants/signing';
import { enrolKey, selectKey, selectSigner } from '../../redux/signing';
import useServerAction from '../server/useServerAction';
import usePlant from '../session/usePlant';

/** How this device signs, whether it is ready to, and the way to make it so. */
export default function useSigningKey() {
  const dispatch = useDispatch();
  const plant = usePlant();
  const { method } = useSelector(selectSigner);
  const key = useSelector(selectKey);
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
