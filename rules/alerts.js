import { CAUSES, causeOf } from './conditions/index.js';
import { hasRole, isAuthorityAt, onlyFor, roleRefusal, supervises } from './people.js';
import { timeInWords } from './plantTime.js';
import { Refusal } from './refusal.js';
import { capitalised, inWords } from './text.js';

export { attemptFindings } from './conditions/refusedCheckIn.js';

export const ALERT_STATES = ['open', 'acknowledged', 'resolved'];
export const UNRESOLVED_STATES = ['open', 'acknowledged'];

/** Every broken condition at a site: one location with its live permits, its occupants and its air. */
export function findingsAt(site, context) {
  // The sweep asks this of every busy site each second, and nearly every answer is empty.
  const findings = [];
  const add = (found) => found.length !== 0 && findings.push(...[found].flat());
  for (const { find, findAt } of CAUSES) {
    if (findAt) add(findAt(site, context));
    if (find) for (const permit of site.permits) add(find(permit, context));
  }
  return findings;
}

export const isAttempt = (alert) => Boolean(causeOf(alert).isAttempt);

export const peopleOf = (alert) => alert.facts?.people ?? [];

/** Those whom an alert concerns, after those who have left since it was raised. */
export const everyoneOf = (alert) => [...(alert.facts?.left ?? []), ...peopleOf(alert)];

/** A trait of a cause may depend on the alert's facts, which those of the first release lack. */
const traitOf = (alert, name) => {
  const trait = causeOf(alert)[name];
  return typeof trait === 'function' ? trait(alert.facts ?? { shortfalls: [] }) : trait;
};

function namesOf(people, isKnown) {
  const known = people.filter(isKnown).map(({ name }) => name);
  const others = people.length - known.length;
  const strangers = others === 1 ? 'someone from another company' : `${others} people from other companies`;
  return inWords(others > 0 ? [...known, strangers] : known);
}

/** An alert's title and its sentence as it reads now, naming only the people for whom `isKnown` holds. */
export function alertInWords(alert, context, isKnown = () => true) {
  const { facts, endedAt } = alert;
  const cause = causeOf(alert);
  const when = (instant) => timeInWords(instant, context);
  const title = traitOf(alert, 'title');
  if (facts?.isGroundless) {
    const message = `A false alarm at ${facts.locationName}: records that arrived late show that it had no cause.`;
    return { title, message };
  }
  const isOver = endedAt && !cause.isAttempt;
  const people = isOver ? everyoneOf(alert) : peopleOf(alert);
  const words = { who: namesOf(people, isKnown), are: people.length > 1 ? 'are' : 'is', when };
  const sentence = facts ? capitalised((isOver ? cause.ended : cause.holds)(facts, words)) : alert.message;
  return { title, message: isOver ? `${sentence} This ended at ${when(endedAt)}.` : sentence };
}

// From here on an alert also has the `issuerId` of its permit, and `place` is where it was raised.

export const issuerIdsOf = (alert) => [alert.issuerId, ...(alert.facts?.issuerIds ?? [])];

const isInCharge = (user, alert, place) =>
  hasRole(user, 'safety_officer') || isAuthorityAt(place, user) || issuerIdsOf(alert).includes(user.id);

/** The contractors that an alert concerns. Each hears of it, without the names of the others' people. */
export const companyIdsOf = (alert) => [
  alert.companyId,
  ...(isAttempt(alert)
    ? []
    : [alert.facts?.crewCompanyId, ...peopleOf(alert).map(({ companyId }) => companyId)]),
];

/** The performers who hear of an alert. Whoever was refused a check-in has been told already. */
export function crewHearing(alert) {
  if (isAttempt(alert) || !alert.facts) return [];
  const { crewIds = [], crewLeadId } = alert.facts;
  const crew = traitOf(alert, 'isHeardByCrew') ? crewIds : [crewLeadId];
  return [...crew, ...peopleOf(alert).map(({ id }) => id)];
}

export const hearsOf = (user, alert, place) =>
  isInCharge(user, alert, place) ||
  companyIdsOf(alert).some((companyId) => supervises(user, companyId)) ||
  crewHearing(alert).includes(user.id);

const alreadyResolved = (alert) =>
  alert.state === 'resolved' ? new Refusal('wrong_state', 'This alert has been resolved already.') : null;

export function acknowledgeRefusal(user, alert, place) {
  if (!isInCharge(user, alert, place))
    return onlyFor("a safety officer, the location's authority or the issuer of work that it concerns");
  return alert.state === 'acknowledged'
    ? new Refusal('wrong_state', 'This alert has been acknowledged already.')
    : alreadyResolved(alert);
}

export const resolveRefusal = (user, alert) =>
  roleRefusal(user, 'safety_officer') ??
  alreadyResolved(alert) ??
  (alert.endedAt || isAttempt(alert)
    ? null
    : new Refusal('condition_holds', `The cause of this alert is still there. ${causeOf(alert).remedy}`));
