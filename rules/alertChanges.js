import { everyoneOf, findingsAt, isAttempt, peopleOf } from './alerts.js';
import { causeOf } from './conditions/index.js';
import { canonicalJson } from './content.js';
import { toIso, toMs } from './plantTime.js';

// How an unresolved alert follows its cause. A change is { event, fields }, where the event is one of:
//   raised, repeated   it is new, has come back or is worse, and must be delivered
//   changed            its facts have moved on, and nobody need be told again
//   ended, resolved    its cause is over, or turns out never to have been there
// A context may have `late`, { at, userId }, for the queued fact that is being stored.

const marksOf = ({ facts }) => [...facts.marks, ...facts.people.map(({ id }) => id)];

const hasAllOf = (wanted, held) => wanted.every((mark) => held.includes(mark));

const precedesCause = (alert, { late }) => Boolean(late) && late.at < toMs(alert.since);

// An alert keeps its notes, so one that has concerned two companies is for neither alone.
const companyOf = (alert, found) => (found.companyId === alert.companyId ? alert.companyId : null);

const raised = (found, { now }) => ({
  event: 'raised',
  fields: { ...found, since: found.since ?? toIso(now) },
});

function repeated(alert, found, { now }) {
  const { facts, severity, since } = found;
  const fields = { facts, severity, companyId: companyOf(alert, found), state: 'open', endedAt: null };
  const returned = alert.endedAt && { since: since ?? toIso(now), hadCause: true, count: alert.count + 1 };
  return { event: 'repeated', fields: { ...fields, ...returned } };
}

/** Adds those who have `left` while the cause lasts, for the record. A late fact may show that one had no part in it. */
function withLeavers(alert, found, context) {
  if (alert.endedAt || !causeOf(alert).restsOnPeople) return found;
  const clearedId = precedesCause(alert, context) && context.late.userId;
  const left = everyoneOf(alert).filter(
    ({ id }) => id !== clearedId && !peopleOf(found).some((person) => person.id === id),
  );
  return left.length > 0 ? { ...found, facts: { ...found.facts, left } } : found;
}

function whileItHolds(alert, found, context) {
  const isWorse =
    (found.severity === 'critical' && alert.severity === 'warning') ||
    (alert.facts && !hasAllOf(marksOf(found), marksOf(alert)));
  if (alert.endedAt || isWorse) return repeated(alert, found, context);
  if (canonicalJson(alert.facts) === canonicalJson(found.facts)) return null;
  const hasLostPeople = found.facts.people.length < peopleOf(alert).length;
  const hadCause = alert.hadCause || (hasLostPeople && !precedesCause(alert, context));
  return { event: 'changed', fields: { facts: found.facts, companyId: companyOf(alert, found), hadCause } };
}

const groundless = (alert) => ({
  event: 'resolved',
  fields: { endedAt: alert.since, facts: { ...alert.facts, isGroundless: true } },
});

/** Acknowledging ends an attempt's alert, which it didn't in the first release. */
const onceAcknowledged = ({ state, endedAt, acknowledgedAt }) =>
  state === 'acknowledged' && !endedAt ? { event: 'ended', fields: { endedAt: acknowledgedAt } } : null;

function onceItIsOver(alert, context) {
  if (isAttempt(alert)) return onceAcknowledged(alert);
  const { late, now } = context;
  const isDisproved = precedesCause(alert, context) && alert.facts && !alert.hadCause;
  if (!alert.endedAt) {
    const endedAt = toIso(precedesCause(alert, context) ? now : (late?.at ?? now));
    return isDisproved ? groundless(alert) : { event: 'ended', fields: { endedAt } };
  }
  if (!isDisproved || !causeOf(alert).restsOnPeople) return null;
  const people = peopleOf(alert).filter(({ id }) => id !== late.userId);
  if (people.length === peopleOf(alert).length) return null;
  return people.length > 0
    ? { event: 'changed', fields: { facts: { ...alert.facts, people } } }
    : groundless(alert);
}

/** What must change for a site's alerts to show what holds there now. A change to one that exists names the `alert`. */
export function alertChangesAt(site, context) {
  const findings = findingsAt(site, context);
  const followed = site.alerts.flatMap((alert) => {
    const found = findings.find(({ key }) => key === alert.key);
    const change = found
      ? whileItHolds(alert, withLeavers(alert, found, context), context)
      : onceItIsOver(alert, context);
    return change ? { ...change, alert } : [];
  });
  const unknown = findings.filter(({ key }) => !site.alerts.some((alert) => alert.key === key));
  return [...followed, ...unknown.map((found) => raised(found, context))];
}

/** An attempt has no lasting cause. It counts up on the alert that its crew already has, if there is one. */
export function attemptChange(alert, found, context) {
  if (!alert) return raised(found, context);
  const [person] = found.facts.people;
  const earlier = alert.endedAt ? [] : peopleOf(alert);
  const isNamed = earlier.some(({ id }) => id === person.id);
  const facts = { ...found.facts, people: isNamed ? earlier : [...earlier, person] };
  const { event, fields } = repeated(alert, { ...found, facts }, context);
  const isOldNews = isNamed && alert.state === 'open' && found.severity === 'warning';
  return {
    alert,
    event: isOldNews ? 'changed' : event,
    fields: { ...fields, count: alert.count + Number(isNamed || Boolean(alert.endedAt)) },
  };
}

/** Someone who was too far away and has now checked in properly was only on their way. */
export function arrivalChange(alert, userId, { now }) {
  const isNamed = alert.facts ? peopleOf(alert).some(({ id }) => id === userId) : alert.userId === userId;
  if (causeOf(alert).name !== 'too_far' || !isNamed) return null;
  const people = peopleOf(alert).filter(({ id }) => id !== userId);
  return people.length > 0
    ? { alert, event: 'changed', fields: { facts: { ...alert.facts, people } } }
    : { alert, event: 'resolved', fields: { endedAt: toIso(now) } };
}
