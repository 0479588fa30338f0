import { createContext, useEffect, useMemo, useState } from 'react';
import noticesApi from '../../api/notices';
import refusalNotice from '../../helpers/refusalNotice';
import signatureRequest from '../../helpers/signatureRequest';
import useQueue from '../../hooks/queue/useQueue';
import useCurrentUser from '../../hooks/session/useCurrentUser';
import useConnection from '../../hooks/sync/useConnection';
import useInbox from '../../hooks/sync/useInbox';
import callAttention from '../../libs/callAttention';
import PushChannel from '../../libs/PushChannel';
import { isPressing } from '../../redux/refusals';

export const PushContext = createContext({ alarms: [], allClears: [], requests: [], layers: [] });

const isAllClear = ({ kind }) => kind === 'all_clear';

/**
 * Holds what the push channel delivered, newest first, until it is dismissed, dealt with or over. `layers` are the
 * sheets and dialogs that are open, from the lowest.
 */
export default function PushProvider({ children }) {
  const [ids, setIds] = useState([]);
  const [madeOffline, setMadeOffline] = useState([]);
  const [layers, setLayers] = useState([]);
  const { offlineSince } = useConnection();
  const { alerts, notices, toSign } = useInbox();
  const { refused } = useQueue();
  const userId = useCurrentUser()?.id;

  useEffect(
    () =>
      PushChannel.onAlert((push) => {
        callAttention();
        setIds((known) => [push.id, ...known.filter((id) => id !== push.id)]);
        if (push.offlineSince) setMadeOffline((known) => [push, ...known]);
      }),
    [],
  );

  const value = useMemo(() => {
    const delivered = (items) => ids.map((id) => items.find((item) => item.id === id)).filter(Boolean);
    const pending = [
      ...alerts.filter(
        (alert) => !alert.endedAt && (alert.state === 'open' || alert.acknowledgedBy !== userId),
      ),
      ...notices.filter((notice) => !isAllClear(notice)),
      // These stand in for the server's word, and so hold only until that can be heard again.
      ...madeOffline.filter((push) => push.offlineSince === offlineSince),
      ...refused.filter(isPressing).map(refusalNotice),
    ];
    return {
      alarms: delivered(pending),
      allClears: delivered(notices.filter(isAllClear)),
      layers,
      setLayers,
      requests: delivered(toSign.map(signatureRequest)),
      dismiss(pushes) {
        const dismissed = pushes.map(({ id }) => id);
        setIds((known) => known.filter((id) => !dismissed.includes(id)));
        const seen = dismissed.filter((id) => notices.some((notice) => notice.id === id));
        // With no connection it stays unread, and shows again after a restart.
        if (seen.length > 0) noticesApi.markRead(seen).catch(() => {});
      },
    };
  }, [ids, layers, madeOffline, offlineSince, alerts, notices, toSign, refused, userId]);

  return <PushContext value={value}>{children}</PushContext>;
}
