import { distanceM } from '#rules';
import { eachInTurn } from '../../core/turns.js';
import { columnOf, groupBy } from '../../db/rows.js';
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
 * around it now, counting itself. New rows count only where the plant has nothing at either position. So they
 * can't vouch for each other against what is stored, and a correction is accepted.
 */
export async function refuseSwaps(rows, known) {
  const isPlacedAnew = ({ before, values }) => before?.lat !== values.lat || before?.lng !== values.lng;
  const placed = rows.filter((entry) => isSound(entry) && isPlacedAnew(entry));
  const inUse = [...known.values()].filter(({ archived }) => !archived);
  const moved = placed.filter(({ before }) => before);
  const nearKnown = clustersOf([...inUse, ...columnOf(moved, 'values')]);
  const nearListed = clustersOf(columnOf(placed, 'values'));

  await eachInTurn(placed, ({ before, values, faults }) => {
    const swapped = { lat: values.lng, lng: values.lat };
    if (distanceM(values, swapped) <= SAME_REGION_M) return;
    const sidesIn = (near) => [near(swapped, SAME_SITE_M), near(values, SAME_REGION_M)];
    const knownSides = sidesIn(nearKnown);
    const isNewGround = knownSides.flat().length === 0;
    const [site, region] = isNewGround ? sidesIn(nearListed) : knownSides;
    const isCounted = isNewGround || before;
    if (total(site) < total(region) + (isCounted ? 0 : 1)) return;
    const [{ name, lat, lng }] = site;
    faults.push(
      `Latitude and longitude look swapped: ${name} is at ${lat}, ${lng}. If this row is right, correct that location first.`,
    );
  });
}
