import useServerAction from '../server/useServerAction';
import useDialogs from '../ui/useDialogs';

/** A button's `onPress` and `busy`, for a change that is made only after a question. */
export default function useConfirmedAction(question, call, options) {
  const { confirm } = useDialogs();
  const { run, busy } = useServerAction(call, options);
  return { busy, onPress: async () => (await confirm(question)) && run() };
}
