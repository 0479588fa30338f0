import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { toastError, toastSuccess } from '../../helpers/toast';
import { storePermit } from '../../redux/permitCache';
import { poll } from '../../redux/sync';

const NO_FIELD_ERRORS = {};

const isPermit = (answer) => answer?.epoch != null && answer.checkIns != null;

/** A change that needs a connection. `run` resolves to the answer, or to undefined if it failed. */
export default function useServerAction(call, { onSuccess, success, quiet = false } = {}) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const running = useRef(false);
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (args) => call(...args),
    gcTime: 0,
  });

  async function run(...args) {
    // A double tap arrives before the button has been drawn as busy.
    if (running.current) return undefined;
    running.current = true;
    let answer;
    try {
      answer = await mutateAsync(args);
    } catch (failure) {
      if (!quiet) toastError(failure);
      return undefined;
    } finally {
      running.current = false;
      dispatch(poll());
    }
    if (isPermit(answer)) dispatch(storePermit(answer));
    queryClient.invalidateQueries();
    if (success) toastSuccess(success);
    onSuccess?.(answer, ...args);
    return answer || {};
  }

  return { run, busy: isPending, error, fieldErrors: error?.details?.fields ?? NO_FIELD_ERRORS, reset };
}
