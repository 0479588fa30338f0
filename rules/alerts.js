import conflict from './conditions/conflict.js';
import expiredQualification from './conditions/expiredQualification.js';
import gasTest from './conditions/gasTest.js';
import noPermit from './conditions/noPermit.js';
import outsideHours from './conditions/outsideHours.js';
import overCapacity from './conditions/overCapacity.js';
import overtime from './conditions/overtime.js';
import { hasRole, isAuthorityAt, onlyFor, roleRefusal, supervises } from './people.js';
import { Refusal } from './refusal.js';

export { unauthorisedFinding } from './conditions/noPermit.js';
export { default as refusedCheckInFindings } from './conditions/refusedCheckIn.js';

export const ALERT_STATES = ['open', 'acknowledged', 'resolved'];
export const UNRESOLVED_STATES = ['open', 'acknowledged'];

const PERMIT_CONDITIONS = [overtime, outsideHours, expiredQualification, noPermit, gasTest, conflict];
const HEARD_BY_CREW = ['overtime', 'gas_test', 'conflict'];

/** Every broken condition at a site: one location with its live permits and its occupants. */
export const findingsAt = (site, context) => [
  ...overCapacity(site),
  ...site.permits.flatMap((permit) => PERMIT_CONDITIONS.flatMap((condition) => condition(permit, context))),
];

/** What a finding changes on the unresolved alert for its condition, or null if it is old news. An event never is. */
export function alertUpdate(alert, found) {
  const repeated = Boolean(found.isEvent) || found.since > alert.since;
  const escalated = found.severity === 'critical' && alert.severity === 'warning';
  if (!repeated && !escalated) return null;
  const deliverAgain = found.severity === 'critical';
  return {
    message: found.message,
    // An alert keeps its note, so one that has concerned two companies is for neither to read.
    companyId: found.companyId === alert.companyId ? alert.companyId : null,
    ...(repeated && { since: found.since, count: alert.count + 1 }),
    ...(deliverAgain && { severity: 'critical', state: 'open' }),
  };
}

// An alert's `scene` is { place, permit }: where it was raised, and the permit's issuerId and performerIds if it has one.

const isRecipient = (user, { place, permit }) =>
  hasRole(user, 'safety_officer') || isAuthorityAt(place, user) || permit?.issuerId === user.id;

export const hearsOf = (user, alert, scene) =>
  isRecipient(user, scene) ||
  supervises(user, alert.companyId) ||
  (HEARD_BY_CREW.includes(alert.kind) && Boolean(scene.permit?.performerIds.includes(user.id)));

const alreadyResolved = (alert) =>
  alert.state === 'resolved' ? new Refusal('wrong_state', 'This alert has been resolved already.') : null;

export function acknowledgeRefusal(user, alert, scene) {
  if (!isRecipient(user, scene))
    return onlyFor("a safety officer, the location's authority or the permit's issuer");
  return alert.state === 'acknowledged'
    ? new Refusal('wrong_state', 'This alert has been acknowledged already.')
    : alreadyResolved(alert);
}

/** `findingsNow` gives the findings that hold now at the alert's location. */
export function resolveRefusal(user, alert, findingsNow) {
  const refusal = roleRefusal(user, 'safety_officer') ?? alreadyResolved(alert);
  if (refusal) return refusal;
  const holding = findingsNow().find(({ key }) => key === alert.key);
  return holding
    ? new Refusal('condition_holds', `The cause of this alert is still there. ${holding.remedy}`)
    : null;
}
