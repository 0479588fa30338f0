import { pressingShortfalls } from '../eligibility.js';
import { openCheckIns } from '../permit.js';
import { isOfQualification, shortfallInWords } from '../shortfallWords.js';
import { inWords } from '../text.js';
import { about, finding } from './finding.js';

/** Stopping the work ends this for everyone but a person who is not cleared and is still inside. */
function shortfallsAtWork(permit, context) {
  if (permit.state === 'active') return pressingShortfalls(permit, context);
  const isInside = ({ userId }) =>
    openCheckIns(permit).some((visit) => visit.userId === userId && !visit.unauthorised);
  return ['suspended', 'handback'].includes(permit.state)
    ? pressingShortfalls(permit, context).filter(isInside)
    : [];
}

export const ineligible = {
  name: 'ineligible',
  kind: 'expired_qualification',
  title: ({ shortfalls }) =>
    shortfalls.every(isOfQualification) ? 'Expired qualification' : 'Not cleared to work',
  isHeardByCrew: ({ shortfalls }) => shortfalls.some(({ userId }) => !userId),
  find(permit, context) {
    const shortfalls = shortfallsAtWork(permit, context);
    if (shortfalls.length === 0) return [];
    return finding(ineligible, 'critical', {
      ...about(permit),
      people: permit.content.performers
        .filter(({ id }) => shortfalls.some(({ userId }) => userId === id))
        .map((person) => ({ ...person, companyId: permit.companyId })),
      shortfalls: shortfalls.map(({ message, ...facts }) => facts),
      marks: shortfalls.map(({ userId, item }) => [userId, item].join(' ')),
    });
  },
  holds: ({ shortfalls, permitNumber }) =>
    `${shortfalls.map(shortfallInWords).join(' ')} This affects work under ${permitNumber}.`,
  ended: ({ shortfalls, permitNumber }) =>
    `Work under ${permitNumber} went on without clearance: ${inWords(shortfalls.map(({ name, item }) => `${name} (${item})`))}.`,
  remedy: 'Renew what is missing, or suspend the permit and check those people out.',
};
