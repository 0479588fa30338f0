import useServerAction from '../server/useServerAction';
import useDialogs from '../ui/useDialogs';

/** A button's `onPress` and `busy`, for a change that is made only after a question. */
export default function useConfirmedAction(question, call, options) {
  const { confirm } = useDialogs();
  const { run, busy } = useServerAction((asked) => asked(), options);
  // What is done is what was asked about, even if the screen has moved on behind the question.
  return { busy, onPress: async () => (await confirm(question)) && run(call) };
}
