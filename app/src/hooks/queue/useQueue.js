import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { toastError } from '../../helpers/toast';
import { dismissItem } from '../../redux/outbox';
import { selectRefused, selectWaiting } from '../../redux/queueSlice';
import { sync } from '../../redux/sync';

export default function useQueue() {
  const dispatch = useDispatch();
  const store = useStore();
  const [sending, setSending] = useState(false);

  async function sendNow() {
    setSending(true);
    await dispatch(sync());
    setSending(false);
    if (selectWaiting(store.getState()).length > 0)
      toastError('The server cannot be reached yet. Nothing is lost.');
  }

  return {
    waiting: useSelector(selectWaiting),
    refused: useSelector(selectRefused),
    dismiss: (id) => dispatch(dismissItem(id)),
    sendNow,
    sending,
  };
}
