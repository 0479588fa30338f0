import { pressingShortfalls } from '../eligibility.js';
import { isOfQualification, shortfallInWords } from '../shortfallWords.js';
import { inWords } from '../text.js';
import { about, finding } from './finding.js';

export const ineligible = {
  name: 'ineligible',
  kind: 'expired_qualification',
  title: ({ shortfalls }) =>
    shortfalls.every(isOfQualification) ? 'Expired qualification' : 'Not cleared to work',
  isHeardByCrew: ({ shortfalls }) => shortfalls.some(({ userId }) => !userId),
  find(permit, context) {
    const shortfalls = permit.state === 'active' ? pressingShortfalls(permit, context) : [];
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
    `${shortfalls.map(shortfallInWords).join(' ')} Work is under way on ${permitNumber}.`,
  ended: ({ shortfalls, permitNumber }) =>
    `Work under ${permitNumber} went on without clearance: ${inWords(shortfalls.map(({ name, item }) => `${name} (${item})`))}.`,
  remedy: 'Renew what is missing, or suspend the permit.',
};
