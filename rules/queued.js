import { DAY, MINUTE } from './limits.js';
import { toMs } from './plantTime.js';
import { Refusal } from './refusal.js';

export const CLOCK_SLACK_MS = 2 * MINUTE;

/** A live request is judged at the server's time, and a queued one at the time when it was made. */
export const judgedAt = ({ queued }, claimed, now) => (queued ? toMs(claimed) : now);

export const permitChanged = () =>
  new Refusal(
    'permit_changed',
    'The permit has changed since you last saw it. Read it again before you go on.',
  );

/** `notBefore` is when the permit became ready for this action, if it has. */
export const isBelievable = ({ at, now, notBefore }) =>
  at <= now + CLOCK_SLACK_MS && (!notBefore || at >= toMs(notBefore) - CLOCK_SLACK_MS);

export function clockRefusal({ at, now, notBefore }) {
  return isBelievable({ at, now, notBefore }) && at >= now - DAY
    ? null
    : new Refusal(
        'bad_clock',
        "The time on this record cannot be right, or is more than 24 hours ago. Check the device's clock and do it again.",
      );
}

export const clampTime = (at, earliest, latest) => Math.max(earliest, Math.min(at, latest));
