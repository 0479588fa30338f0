import { toPlantTime } from '@work-permit/rules';
import dayjs from 'dayjs';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const twoDigits = (number) => String(number).padStart(2, '0');

export const formatDate = (date) => dayjs(date).format('D MMM YYYY');

export function formatDuration(ms) {
  const minutes = Math.max(0, Math.floor(ms / 60_000));
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return '< 1 min';
  if (hours === 0) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

export function formatStopwatch(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** Formatters that show instants on the plant's clock, whatever zone the device is set to. */
export function plantTimeFormats(utcOffsets, now) {
  const local = (instant) => toPlantTime(instant, utcOffsets);
  const today = dayjs(local(now).date);

  const clock = (instant) => local(instant).time;
  const day = (instant) => {
    const date = dayjs(local(instant).date);
    const near = NEAR_DAYS[Math.round(date.diff(today, 'day', true))];
    return near ?? date.format(date.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
  };
  const moment = (instant) => `${day(instant)} ${clock(instant)}`;
  const recent = (instant) => (day(instant) === 'Today' ? clock(instant) : moment(instant));
  const span = (from, to) => `${moment(from)} – ${day(from) === day(to) ? clock(to) : moment(to)}`;

  return { clock, day, moment, recent, span };
}
