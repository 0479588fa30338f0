import { distanceM } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { groupBy } from '../../db/rows.js';
import { isSound } from '../changes.js';

const SAME_REGION_M = 50_000;
const SAME_SITE_M = 5_000;

/** A search for the points near a position. Points within about a kilometre are one { name, lat, lng, count }. */
function clustersOf(points) {
  const clusters = new Map();
  for (const { name, lat, lng } of points) {
    const key = `${Math.round(lat * 100)} ${Math.round(lng * 100)}`;
    if (!clusters.has(key)) clusters.set(key, { name, lat, lng, band: Math.round(lat), count: 0 });
    clusters.get(key).count += 1;
  }
  const inBand = groupBy(clusters.values(), 'band');
  return (position, metres) =>
    [-1, 0, 1]
      .flatMap((step) => inBand(Math.round(position.lat) + step))
      .filter((cluster) => distanceM(cluster, position) <= metres);
}

const total = (clusters) => clusters.reduce((sum, { count }) => sum + count, 0);

/**
 * Refuses each new or moved row whose coordinates, swapped, would put it among at least as many locations as it has
 * around it now, counting itself. So a few swapped rows can't vouch for each other, and a correction is accepted.
 */
export async function refuseSwaps(rows, known) {
  const isPlacedAnew = ({ before, values }) => before?.lat !== values.lat || before?.lng !== values.lng;
  const placed = rows.filter((entry) => isSound(entry) && isPlacedAnew(entry));
  const inUse = [...known.values()].filter(({ archived }) => !archived);
  const near = clustersOf([...inUse, ...placed.map(({ values }) => values)]);

  await eachInTurn(placed, ({ values, faults }) => {
    const swapped = { lat: values.lng, lng: values.lat };
    if (distanceM(values, swapped) <= SAME_REGION_M) return;
    const site = near(swapped, SAME_SITE_M);
    if (site.length === 0 || total(site) < total(near(values, SAME_REGION_M))) return;
    const [{ name, lat, lng }] = site;
    faults.push(
      `Latitude and longitude look swapped: ${name} is at ${lat}, ${lng}. If this row is right, correct that location first.`,
    );
  });
}
