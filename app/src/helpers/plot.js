const MARGIN = 28;
const METRES_PER_DEGREE = 111_195;
const SMALLEST_SPAN = 200 / METRES_PER_DEGREE;

export const boundsOf = (points) =>
  points.reduce(
    (box, { lat, lng }) => ({
      south: Math.min(box.south, lat),
      north: Math.max(box.north, lat),
      west: Math.min(box.west, lng),
      east: Math.max(box.east, lng),
    }),
    { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity },
  );

/** Fits the bounds into a picture with north up and one scale in both directions. */
export function projection({ south, north, west, east }, width, height) {
  const [midLat, midLng] = [(south + north) / 2, (west + east) / 2];
  const narrowing = Math.cos((midLat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * MARGIN) / Math.max((east - west) * narrowing, SMALLEST_SPAN),
    (height - 2 * MARGIN) / Math.max(north - south, SMALLEST_SPAN),
  );
  return {
    metresPerPoint: METRES_PER_DEGREE / scale,
    place: ({ lat, lng }) => ({
      x: Math.round(width / 2 + (lng - midLng) * narrowing * scale),
      y: Math.round(height / 2 - (lat - midLat) * scale),
    }),
  };
}

/** One path for any number of dots. A round line cap gives each its size. */
export const dotsPath = (points) => [...new Set(points.map(({ x, y }) => `M${x} ${y}h.01`))].join('');

/** The longest of 1, 2 or 5 times a power of ten that is at most `metres`. */
export function roundLength(metres) {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * [5, 2, 1].find((step) => step * power <= metres);
}
