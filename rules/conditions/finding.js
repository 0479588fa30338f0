import { contentInForce, openCheckIns } from '../permit.js';
import { toIso } from '../plantTime.js';

// A cause of alerts is { name, kind, title, find, holds, ended, remedy }. `find(permit, context)` or
// `findAt(site, context)` gives its findings. `holds` and `ended` make a sentence from a finding's facts, and their
// second argument has `who`, the people by name, `are`, the verb for them, and `when(instant)`. A cause that
// `restsOnPeople` holds only while those whom it names are checked in.

export const personOf = ({ userId, name, companyId }) => ({ id: userId, name, companyId });

/** What a finding says of the permit that it concerns. */
export function about(permit) {
  const { performers, crewLeadId } = contentInForce(permit);
  return {
    permitId: permit.id,
    permitNumber: permit.number,
    locationId: permit.place.id,
    locationName: permit.place.name,
    companyId: permit.companyId,
    crewIds: [...new Set([...performers, ...openCheckIns(permit).map(personOf)].map(({ id }) => id))],
    crewLeadId,
    crewCompanyId: permit.companyId,
    ...(permit.leftBehind && { formerVersion: permit.version }),
  };
}

/**
 * Something that calls for an alert. Findings with one `key` are one condition and share an alert. `since` is when it
 * began, if that is known. It has become worse if it gains one of its `people` or `marks`. `companyId` is the one
 * contractor that it concerns, and null if it concerns more than one.
 */
export function finding(cause, severity, { locationId, permitId, companyId, variant, since, ...rest }) {
  const { people = [], marks = [], key, ...facts } = rest;
  return {
    key: key ?? [cause.name, locationId, permitId, facts.formerVersion, variant].filter(Boolean).join(':'),
    kind: cause.kind,
    severity,
    locationId,
    permitId,
    userId: people.at(-1)?.id ?? null,
    companyId: people.every((person) => person.companyId === companyId) ? companyId : null,
    since: since && toIso(since),
    facts: { cause: cause.name, people, marks, ...facts },
  };
}

export const earliest = (instants) => instants.map(toIso).sort()[0];

export const latest = (instants) => instants.map(toIso).sort().at(-1);
