import { loadOwner } from '../src/redux/persistence';
import { boardPolled, sessionOpened } from '../src/redux/sessionSlice';
import createStore from '../src/redux/store';

// Nine rows of this size fit in the cache.
const busyRow = (id, headcount) => ({
  id,
  name: 'x'.repeat(99_000),
  status: 'work_active',
  permits: [{ headcount }],
});
const busyRows = (count, headcount) =>
  Array.from({ length: count }, (_, index) => busyRow(`${headcount}/${index}`, headcount));

async function keptOf(locations) {
  const { dispatch } = createStore();
  dispatch(
    sessionOpened({ session: { plant: { id: 'plant' }, user: { id: 'user' } }, permits: [], queue: [] }),
  );
  dispatch(
    boardPolled({ full: true, locations, removed: [], cursor: '1', serverTime: new Date().toISOString() }),
  );
  await new Promise((resolve) => setTimeout(resolve));
  return loadOwner('plant/user');
}

test('a board too large for the device keeps the locations with people', async () => {
  const manned = busyRows(3, 1);
  const kept = await keptOf([...busyRows(12, 0), ...manned]);
  expect(kept.rows.map(({ id }) => id)).toEqual(expect.arrayContaining(manned.map(({ id }) => id)));
  expect(kept.lacksPeople).toBe(false);
});

test('the roll call is told when even those do not fit', async () => {
  expect((await keptOf(busyRows(12, 1))).lacksPeople).toBe(true);
});
