import { MINUTE } from '../limits.js';
import { contentInForce, openCheckIns } from '../permit.js';
import { timeInWords, toMs } from '../plantTime.js';
import { inWords } from '../text.js';
import { finding } from './finding.js';

const CRITICAL_AFTER_MINUTES = 30;

export default function overtime(permit, context) {
  const { plannedEnd, company } = contentInForce(permit);
  const overMs = context.now - toMs(plannedEnd);
  const inside = openCheckIns(permit).filter((checkIn) => checkIn.companyId === permit.companyId);
  if (overMs <= 0 || (permit.state !== 'active' && inside.length === 0)) return [];

  const critical = overMs >= CRITICAL_AFTER_MINUTES * MINUTE;
  const extent = critical ? `more than ${CRITICAL_AFTER_MINUTES} minutes past` : 'past';
  const who = inside.length > 0 ? ` Checked in: ${inWords(inside.map(({ name }) => name))}.` : '';
  return [
    finding('overtime', critical ? 'critical' : 'warning', {
      permit,
      since: plannedEnd,
      message: `Work by ${company.name} under ${permit.number} has run ${extent} its planned end at ${timeInWords(plannedEnd, context)}.${who}`,
      remedy: 'Suspend or close the permit, and check everyone out.',
    }),
  ];
}
