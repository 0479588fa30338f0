import { hasRole } from '#rules';
import { columnOf } from '../db/rows.js';
import { endOrders, notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';
import { haltAll, holdForSafety } from '../permits/stopping.js';

const SUSPENDED = 'The company, or the contractor that it works under, was suspended.';

async function haltFamily(tx, company, familyIds) {
  const ofFamily = (permits) => permits.whereIn('companyId', familyIds);
  const safetyHold = hasRole(tx.user, 'safety_officer');
  if (safetyHold) await holdForSafety(tx, ofFamily, SUSPENDED);
  for (const { id, number, performerIds, issuerId } of await haltAll(tx, ofFamily, SUSPENDED, {
    safetyHold,
  })) {
    const news = { permitId: id, orderAboutId: company.id, message: `Do not start ${number}. ${SUSPENDED}` };
    notify(tx, performerIds, { ...news, urgent: true });
    notify(tx, [issuerId], news);
  }
}

/**
 * Stops a suspended company's work and that of its subcontractors, and tells of any change of status. Subcontractors
 * are told only of their own position, since the reason concerns another company.
 */
export async function followStatus(tx, company, { familyIds, wasSuspended }) {
  const { id, name, status, statusReason, sponsorId } = company;
  const supervisors = await activeHoldersOf(tx.db, 'contractor_supervisor').whereIn('companyId', familyIds);
  const idsOf = (isOwn) =>
    columnOf(
      supervisors.filter(({ companyId }) => (companyId === id) === isOwn),
      'id',
    );
  await endOrders(tx, [id]);

  if (status !== 'suspended') {
    notify(tx, [sponsorId, ...idsOf(true)], { mailed: wasSuspended, message: `${name} is now ${status}.` });
    const message =
      'Your main contractor is no longer suspended. Suspended permits stay so until each is resumed.';
    if (wasSuspended) notify(tx, idsOf(false), { mailed: true, message });
    return;
  }
  await haltFamily(tx, company, familyIds);
  const order = { urgent: true, orderAboutId: id };
  const safetyOfficerIds = columnOf(await activeHoldersOf(tx.db, 'safety_officer'), 'id');
  notify(tx, [sponsorId, ...idsOf(true), ...safetyOfficerIds], {
    ...order,
    message: `${name} is suspended, and its work has stopped.${statusReason ? ` Reason: ${statusReason}` : ''}`,
  });
  notify(tx, idsOf(false), {
    ...order,
    message: 'Your main contractor is suspended, so your work has stopped too.',
  });
}
