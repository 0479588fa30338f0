import board from '../api/board';
import signatureRequest from '../helpers/signatureRequest';
import { serverNow, setClock } from '../libs/clock';
import PushChannel from '../libs/PushChannel';
import { warnOfEnds } from './endWarnings';
import { dropSettledRefusals, sendQueue } from './outbox';
import { keepWorkOnDevice } from './permitCache';
import { sendTicks } from './rollCall';
import { boardPolled, pollFailed, selectOwner } from './sessionSlice';
import { keepSimulatedKey } from './signing';
import { sharingTurns } from './turns';

const inSharedTurn = sharingTurns();

function deliverNews({ session: { inbox: before }, board: { cursor } }, { alerts, notices, toSign }) {
  // A restart must not lose a critical alert or an urgent notice that nobody has dealt with.
  const isRestart = cursor === null;
  const wasDelivered = (alert) =>
    !(isRestart && alert.severity === 'critical') &&
    before.alerts.some(({ id, deliveredAt }) => id === alert.id && deliveredAt === alert.deliveredAt);
  const isKnown = (notice) => !isRestart && before.notices.some(({ id }) => id === notice.id);
  const asked = new Set(before.toSign.map((permit) => signatureRequest(permit).id));
  [
    ...alerts.filter((alert) => alert.state === 'open' && !alert.endedAt && !wasDelivered(alert)),
    ...notices.filter((notice) => (notice.urgent || notice.kind) && !isKnown(notice)),
    ...toSign.map(signatureRequest).filter(({ id }) => !asked.has(id)),
  ].forEach(PushChannel.deliver);
}

/** The one poll: board changes, the person's inbox and the server's time. Resolves to whether it got through. */
export const poll = () => (dispatch, getState) =>
  inSharedTurn(async () => {
    const before = getState();
    const owner = selectOwner(before);
    if (!owner) return false;
    const answer = await board.get(before.board.cursor).catch(() => null);
    if (selectOwner(getState()) !== owner) return false;
    if (!answer) {
      dispatch(pollFailed(serverNow()));
      dispatch(warnOfEnds());
      return false;
    }
    setClock(Date.parse(answer.serverTime));
    dispatch(boardPolled(answer));
    if (answer.inbox) deliverNews(before, answer.inbox);
    return true;
  });

export const sync = () => async (dispatch) => {
  if (!(await dispatch(poll()))) return;
  await dispatch(sendQueue());
  await dispatch(sendTicks(poll));
  await Promise.all([dispatch(keepWorkOnDevice()), dispatch(keepSimulatedKey())]);
  await dispatch(dropSettledRefusals());
};
