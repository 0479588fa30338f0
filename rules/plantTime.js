import { DAY, MINUTE } from './limits.js';

// A phone's own time-zone data can't be trusted, so plant time is plain arithmetic on the list that the server
// sends: `utcOffsets` is [{ from, minutes }] in order of time. An instant is ISO text or epoch milliseconds.

export const toMs = (instant) => (typeof instant === 'number' ? instant : Date.parse(instant));
export const toIso = (instant) => new Date(instant).toISOString();

function utcOffsetAt(instant, utcOffsets) {
  const ms = toMs(instant);
  return (utcOffsets.findLast(({ from }) => from <= ms) ?? utcOffsets[0]).minutes;
}

export function toPlantTime(instant, utcOffsets) {
  const wallClock = toIso(toMs(instant) + utcOffsetAt(instant, utcOffsets) * MINUTE);
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/** Null for a time that the clocks skip. Of a time that they show twice, the first. */
export function fromPlantTime({ date, time }, utcOffsets) {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  if (Number.isNaN(wallClock)) return null;
  const instant = [wallClock - DAY, wallClock + DAY]
    .map((nearby) => wallClock - utcOffsetAt(nearby, utcOffsets) * MINUTE)
    .find((candidate) => candidate + utcOffsetAt(candidate, utcOffsets) * MINUTE === wallClock);
  return instant === undefined ? null : toIso(instant);
}

/** A time for a sentence, with its date unless that is today. */
export function timeInWords(instant, { now, plant }) {
  const { date, time } = toPlantTime(instant, plant.utcOffsets);
  return date === toPlantTime(now, plant.utcOffsets).date ? time : `${time} on ${date}`;
}

export function isWithinHours({ allowedFrom, allowedTo }, instant, utcOffsets) {
  if (!allowedFrom || !allowedTo) return true;
  const { time } = toPlantTime(instant, utcOffsets);
  return allowedFrom < allowedTo
    ? time >= allowedFrom && time < allowedTo
    : time >= allowedFrom || time < allowedTo;
}

/** When the plant's clocks last showed `time`, at or before `instant`. */
export function lastTimeOfDay(time, instant, utcOffsets) {
  const offset = utcOffsetAt(instant, utcOffsets) * MINUTE;
  const today = Date.parse(`${toPlantTime(instant, utcOffsets).date}T${time}:00Z`) - offset;
  return today <= toMs(instant) ? today : today - DAY;
}

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);

/** In a few zones the clocks skip midnight itself. */
export const startOfDay = (date, utcOffsets) =>
  fromPlantTime({ date, time: '00:00' }, utcOffsets) ?? fromPlantTime({ date, time: '01:00' }, utcOffsets);
