import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { attempt } from '../../api/attempts';
import { toastError, toastSuccess } from '../../helpers/toast';
import { freshenPermit, storePermit } from '../../redux/permitCache';
import { poll } from '../../redux/sync';

const NO_FIELD_ERRORS = {};
// The same button pressed later than this means "do it now", such as a second stop after an all-clear.
const RETRY_WITHIN_MS = 60_000;

const isPermit = (answer) => answer?.epoch != null && answer.checkIns != null;

/**
 * A change that needs a connection. `run` resolves to the answer, or to undefined if it failed. Running it again after a
 * lost answer is another `attempt`, and a form that gives its own `unanswered` may take any time over that.
 */
export default function useServerAction(call, { onSuccess, success, quiet = false, unanswered } = {}) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const running = useRef(false);
  const lastFailure = useRef({ at: 0 });
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: ({ keys, args }) => attempt(keys, () => call(...args)),
    gcTime: 0,
  });

  function refresh(record) {
    if (isPermit(record)) dispatch(storePermit(record));
    queryClient.invalidateQueries();
  }

  async function run(...args) {
    // A double tap arrives before the button has been drawn as busy.
    if (running.current) return undefined;
    running.current = true;
    const isRetry = Date.now() - lastFailure.current.at < RETRY_WITHIN_MS;
    const keys = unanswered ?? (isRetry ? lastFailure.current.keys : new Map());
    const mayBeReplayed = keys.size > 0;
    let answer;
    try {
      answer = await mutateAsync({ keys, args });
    } catch (failure) {
      lastFailure.current = { at: Date.now(), keys };
      if (failure.code === 'stale') refresh(failure.details?.current);
      if (!quiet) toastError(failure);
      return undefined;
    } finally {
      running.current = false;
      dispatch(poll());
    }
    refresh(answer);
    // A replayed answer shows the permit as it was at the first attempt.
    if (mayBeReplayed && isPermit(answer)) dispatch(freshenPermit(answer.id));
    if (success) toastSuccess(success);
    onSuccess?.(answer, ...args);
    return answer || {};
  }

  return { run, busy: isPending, error, fieldErrors: error?.details?.fields ?? NO_FIELD_ERRORS, reset };
}
