import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { toastError } from '../../helpers/toast';
import { dismissItem } from '../../redux/outbox';
import { selectWaiting } from '../../redux/queueSlice';
import { selectRefusals } from '../../redux/refusals';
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
      toastError('The server has not taken everything yet. Nothing is lost.');
  }

  return {
    waiting: useSelector(selectWaiting),
    refused: useSelector(selectRefusals),
    dismiss: (id) => dispatch(dismissItem(id)),
    sendNow,
    sending,
  };
}
