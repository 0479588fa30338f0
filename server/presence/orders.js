import { musterInWords, orderAt, reasonToLeave } from '#rules';
import { chunksOf, columnOf, groupBy } from '../db/rows.js';
import { endOrders, notify } from '../notices/notify.js';

const VISITS_PER_UPDATE = 5000;

/** For these, the alert that the person hears is the order. */
const TOLD_BY_ALERT = ['unauthorised', 'conflict', 'overtime'];

/** The open visits at a site whose reason to leave has come, gone or changed. */
export const orderChangesAt = ({ permits }, context) =>
  permits
    .filter(({ checkIns }) => checkIns.length > 0)
    .flatMap((permit) =>
      permit.checkIns.flatMap((checkIn) => {
        const { cause = null, why = null } = reasonToLeave(permit, checkIn, context) ?? {};
        return cause === checkIn.leaveCause && why === checkIn.leaveWhy
          ? []
          : { permit, checkIn, cause, why };
      }),
    );

function giveOrder(tx, { permit, checkIn, cause, why }) {
  if (!cause || TOLD_BY_ALERT.includes(cause)) return;
  const { place } = permit;
  const followsAllClear = checkIn.leaveCause === 'area_stop';
  const permitId = checkIn.companyId === permit.companyId && !permit.leftBehind ? permit.id : null;
  const order = {
    urgent: true,
    mailed: !followsAllClear,
    // A check-out doesn't show that somebody reached the muster point, so only the all-clear ends that order.
    ...(place.stop
      ? { kind: 'muster', orderAboutId: place.areaId }
      : { kind: 'leave', orderAboutId: checkIn.id }),
  };
  const own = followsAllClear ? `Stay out of ${place.name}, and check out` : orderAt(place);
  notify(tx, [checkIn.userId], { ...order, permitId, message: `${own}. ${why}` });

  // Someone who was checked in by their lead may have no phone to hear it on.
  if (checkIn.byId === checkIn.userId) return;
  const then = place.stop ? `bring them to ${musterInWords(place)}` : 'check them out';
  notify(tx, [checkIn.byId], {
    ...order,
    permitId: place.stop ? null : permitId,
    message: `${followsAllClear ? 'Keep' : 'Get'} ${checkIn.name} out of ${place.name}, and ${then}. ${why}`,
  });
}

/** Tells whoever is inside when they must leave, and takes the order back when its cause has gone. */
export async function giveOrders(tx, sites) {
  const changes = sites.flatMap((site) => orderChangesAt(site, tx));
  const idsOf = (some) => columnOf(columnOf(some, 'checkIn'), 'id');
  await endOrders(tx, idsOf(changes.filter(({ checkIn }) => checkIn.leaveCause)));
  const becauseOf = groupBy(changes, 'why');
  for (const leaveWhy of new Set(columnOf(changes, 'why'))) {
    const alike = becauseOf(leaveWhy);
    for (const ids of chunksOf(idsOf(alike), VISITS_PER_UPDATE))
      await tx.db('checkIns').whereIn('id', ids).update({ leaveCause: alike[0].cause, leaveWhy });
  }
  for (const change of changes) {
    giveOrder(tx, change);
    Object.assign(change.checkIn, { leaveCause: change.cause, leaveWhy: change.why });
  }
}
