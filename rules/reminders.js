import { MINUTE } from './limits.js';
import { timeInWords, toMs } from './plantTime.js';

const END_WARNING_MINUTES = 15;
const RESEND_MINUTES = 5;

/** The crew is warned once for each version, shortly before its planned end. */
export function needsEndWarning(permit, now) {
  const leftMs = toMs(permit.plannedEnd) - now;
  return (
    permit.state === 'active' &&
    permit.endWarnedVersion !== permit.version &&
    leftMs > 0 &&
    leftMs <= END_WARNING_MINUTES * MINUTE
  );
}

/** From the planned end on, the overtime alert speaks. */
export const hasOutlivedWarning = (permit, now) =>
  permit.endWarnedVersion != null && permit.state === 'active' && now >= toMs(permit.plannedEnd);

export const endWarning = ({ number, place, plannedEnd }, context) =>
  `${number} at ${place.name} ends at ${timeInWords(plannedEnd, context)}. Finish and sign off, or ask the issuer for more time.`;

export const needsResending = (alert, now) =>
  alert.severity === 'critical' &&
  alert.state === 'open' &&
  !alert.endedAt &&
  now - toMs(alert.deliveredAt) >= RESEND_MINUTES * MINUTE;
