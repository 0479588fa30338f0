export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

/** An instant, given as ISO text or milliseconds, moved on by `ms` and spelled in ISO. */
export const iso = (instant, ms = 0) => new Date(new Date(instant).getTime() + ms).toISOString();

export const idsOf = (records) => records.map(({ id }) => id);

export const namesOf = (records) => records.map(({ name }) => name).sort();
