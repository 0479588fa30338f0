import { useDispatch } from 'react-redux';
import { STOP, USE_THE_RADIO } from '../../constants/signing';
import { toastError, toastSuccess } from '../../helpers/toast';
import { stopWork } from '../../redux/presence';
import useConnection from '../sync/useConnection';
import useDialogs from '../ui/useDialogs';

/** Gives a function that asks a question for the reason, and stops the work. With no connection the stop is queued. */
export default function useStopWork(permit) {
  const dispatch = useDispatch();
  const { online } = useConnection();
  const { askReason } = useDialogs();

  return ({ message, done = STOP.done, ...question }) =>
    askReason({
      ...question,
      message: online ? message : USE_THE_RADIO,
      danger: true,
      async onSubmit(reason) {
        if ((await dispatch(stopWork(permit, reason))) === 'queued') toastError(USE_THE_RADIO);
        else toastSuccess(done);
      },
    });
}
