import { DAY, MINUTE } from '#rules';

const STEP_MS = 7 * DAY;
const known = new Map();

export function isTimeZone(name) {
  try {
    // Intl also takes a bare offset, which would miss the changes of summer time.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

function findOffsets(timeZone, firstYear, lastYear) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const minutesAt = (instant) => {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(instant));
    return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
  };

  const start = Date.UTC(firstYear, 0);
  const offsets = [{ from: start, minutes: minutesAt(start) }];
  for (let week = start; week < Date.UTC(lastYear + 1, 0); week += STEP_MS) {
    const { minutes } = offsets.at(-1);
    let [before, after] = [week, week + STEP_MS];
    if (minutesAt(after) === minutes) continue;
    while (after - before > MINUTE) {
      const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
      [before, after] = minutesAt(middle) === minutes ? [middle, after] : [before, middle];
    }
    offsets.push({ from: after, minutes: minutesAt(after) });
  }
  return offsets;
}

/** A zone's offsets from UTC and the instants when they change, for phones that can't work them out. */
export function utcOffsetsOf(timeZone, firstYear, lastYear) {
  const key = `${timeZone} ${firstYear} ${lastYear}`;
  if (!known.has(key)) known.set(key, findOffsets(timeZone, firstYear, lastYear));
  return known.get(key);
}
