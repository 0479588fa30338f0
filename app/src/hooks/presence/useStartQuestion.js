import { blockRefusal, clashInWords, isDangerNow } from '@work-permit/rules';
import useDialogs from '../ui/useDialogs';

/** Wraps a start or resume in a question, where a block would let it through although people are still inside. */
export default function useStartQuestion(permit) {
  const { confirm } = useDialogs();
  return (start) =>
    async (...args) => {
      const occupied =
        permit.state !== 'active' && !blockRefusal({ permit }) && permit.conflicts.find(isDangerNow);
      const question = occupied && {
        title: 'People may be in danger',
        message: `${clashInWords(occupied)}. Starting before they are out raises a critical alert.`,
        confirmLabel: 'Start anyway',
        cancelLabel: 'Wait',
        danger: true,
      };
      return !question || (await confirm(question)) ? start(...args) : undefined;
    };
}
