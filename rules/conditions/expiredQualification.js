import { permitShortfalls } from '../eligibility.js';
import { toMs } from '../plantTime.js';
import { finding } from './finding.js';

export default function expiredQualification(permit, context) {
  if (permit.state !== 'active') return [];
  // Until the planned end, time alone changes nothing: what was needed at the start covers it.
  const shortfalls =
    context.now < toMs(permit.plannedEnd) ? permit.shortfalls : permitShortfalls(permit, context);
  const holders = new Set(shortfalls.map(({ userId }) => userId));
  return [...holders].map((userId) =>
    finding('expired_qualification', 'critical', {
      permit,
      person: permit.crew.performers.find(({ id }) => id === userId),
      since: permit.startedAt,
      message: [
        ...shortfalls.filter((shortfall) => shortfall.userId === userId).map(({ message }) => message),
        `Work is under way on ${permit.number}.`,
      ].join(' '),
      remedy: 'Renew what is missing, or suspend the permit.',
    }),
  );
}
