import { MINUTE } from '../limits.js';
import { contentInForce, openCheckIns } from '../permit.js';
import { toMs } from '../plantTime.js';
import { about, finding, personOf } from './finding.js';

const CRITICAL_AFTER_MINUTES = 30;

const overrun = (verb, { companyName, permitNumber, plannedEnd, isLong }, { when }) =>
  `Work by ${companyName} under ${permitNumber} ${verb} ${isLong ? `more than ${CRITICAL_AFTER_MINUTES} minutes past` : 'past'} its planned end at ${when(plannedEnd)}.`;

export const overtime = {
  name: 'overtime',
  kind: 'overtime',
  title: 'Overtime',
  isHeardByCrew: true,
  find(permit, { now }) {
    const { plannedEnd, company } = contentInForce(permit);
    const overMs = now - toMs(plannedEnd);
    // Whoever is unauthorised has a critical alert of their own.
    const inside = openCheckIns(permit).filter(({ unauthorised }) => !unauthorised);
    if (overMs <= 0 || (permit.state !== 'active' && inside.length === 0)) return [];
    const isLong = overMs >= CRITICAL_AFTER_MINUTES * MINUTE;
    return finding(overtime, isLong ? 'critical' : 'warning', {
      ...about(permit),
      people: inside.map(personOf),
      since: plannedEnd,
      marks: [plannedEnd],
      companyName: company.name,
      plannedEnd,
      isLong,
    });
  },
  holds: (facts, words) =>
    overrun('has run', facts, words) + (facts.people.length > 0 ? ` Checked in: ${words.who}.` : ''),
  ended: (facts, words) => overrun('ran', facts, words),
  remedy: 'Suspend or close the permit, and check everyone out.',
};
