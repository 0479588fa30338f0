import { openCheckIns, STATE_PHRASES } from '#rules';
import { columnOf } from '../db/rows.js';
import { notify } from '../notices/notify.js';

/** What the issuer and the crew hear after each move. */
const NEWS = {
  approved: 'is approved. Its crew can now accept it and check in.',
  suspended: 'is suspended.',
  resumed: 'is resumed. Work may go on.',
  rejected: 'was rejected, and is a draft again.',
  new_version: 'is being changed. It must be approved and accepted again.',
  cancelled: 'is cancelled.',
  declined: 'was declined.',
  closed: 'is closed.',
};

/** These change whether a crew may work, so they must also reach a phone that is locked. */
const MAILED_TO_CREW = ['suspended', 'resumed', 'rejected', 'new_version', 'cancelled'];

export function tellThoseConcerned(tx, permit, { event, state, reason }) {
  const why = reason ? ` Reason: ${reason}` : '';
  const stopsWork = permit.state === 'active';
  const inside = stopsWork
    ? columnOf(
        openCheckIns(permit).filter(({ companyId }) => companyId === permit.companyId),
        'userId',
      )
    : [];
  const toldToLeave = event === 'handed_back' ? inside.filter((id) => id !== tx.user.id) : inside;
  const { name, stop, musterPoint } = permit.place;
  const order = stop
    ? `Stop work, leave ${name} and go to the muster point${musterPoint ? ` (${musterPoint})` : ''}`
    : `Stop work, leave ${name} and check out`;
  notify(tx, toldToLeave, {
    permitId: permit.id,
    urgent: true,
    orderAboutId: permit.id,
    message: `${order}: ${permit.number} is now ${STATE_PHRASES[state]}.${why}`,
  });

  if (!NEWS[event]) return;
  const crew = permit.approvedVersion || event === 'approved' ? permit.performerIds : [];
  const news = {
    permitId: permit.id,
    message: `${permit.number} at ${permit.place.name} ${NEWS[event]}${why}`,
  };
  notify(
    tx,
    [permit.issuerId, permit.requestedById].filter((id) => !crew.includes(id)),
    news,
  );
  notify(
    tx,
    crew.filter((id) => !inside.includes(id)),
    { ...news, mailed: MAILED_TO_CREW.includes(event) },
  );
}
