import { MINUTE } from './limits.js';

export const FENCE_M = 150;
const EARTH_RADIUS_M = 6_371_000;
const MAX_FIX_AGE_MS = MINUTE;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance, to the centimetre, so that rounding error can't move a point across the fence. */
export function distanceM(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))) * 100) / 100;
}

/** Ranges of `lat` and `lng` that hold every point within this distance, and a little more. */
export function boxAround({ lat, lng }, metres) {
  const latSpan = (metres + 1) / (EARTH_RADIUS_M * radians(1));
  const lngSpan = latSpan / Math.cos(radians(lat));
  return { lat: [lat - latSpan, lat + latSpan], lng: [lng - lngSpan, lng + lngSpan] };
}

export const hasCoordinates = ({ lat, lng }) => lat != null && lng != null;

export const isUsableFix = (fix, settings) =>
  hasCoordinates(fix) &&
  // Receivers without a fix report 0, 0.
  (fix.lat !== 0 || fix.lng !== 0) &&
  !fix.mocked &&
  fix.accuracy != null &&
  fix.accuracy <= settings.maxAccuracyM &&
  (fix.fixAgeMs ?? 0) <= MAX_FIX_AGE_MS;

export const isInsideFence = (fix, place) => distanceM(fix, place) <= place.radiusM;
