import { loadOwner } from '../src/redux/persistence';
import { boardPolled, sessionOpened } from '../src/redux/sessionSlice';
import createStore from '../src/redux/store';

// Nine rows of this size fit in the cache.
const busyRow = (id, headcount) => ({
  id,
  name: 'x'.repeat(99_000),
  status: 'work_active',
  alerts: [],
  permits: [{ headcount }],
});
const busyRows = (count, headcount) =>
  Array.from({ length: count }, (_, index) => busyRow(`${headcount}/${index}`, headcount));

const SESSION = { plant: { id: 'plant' }, user: { id: 'user' } };
const opened = (kept) => sessionOpened({ session: SESSION, permits: [], queue: [], ...kept });
const polled = (answer) =>
  boardPolled({ locations: [], removed: [], cursor: '1', serverTime: new Date().toISOString(), ...answer });

async function keptAfter(...actions) {
  const { dispatch } = createStore();
  actions.forEach(dispatch);
  await new Promise((resolve) => setTimeout(resolve));
  return loadOwner('plant/user');
}

const keptOf = (locations) => keptAfter(opened(), polled({ full: true, locations }));

test('a board too large for the device keeps the locations with people', async () => {
  const manned = busyRows(3, 1);
  const kept = await keptOf([...busyRows(12, 0), ...manned]);
  expect(kept.rows.map(({ id }) => id)).toEqual(expect.arrayContaining(manned.map(({ id }) => id)));
  expect(kept.lacksPeople).toBe(false);
});

test('the roll call is told when even those do not fit', async () => {
  expect((await keptOf(busyRows(12, 1))).lacksPeople).toBe(true);
});

test('a launch without a connection leaves the kept board as it was', async () => {
  const { rows, lacksPeople } = await keptOf(busyRows(12, 1));
  expect(await keptAfter(opened({ rows, lacksPeople }))).toMatchObject({ rows, lacksPeople: true });
});

test('stops, and the work inside a location, outlast the rows that did not fit', async () => {
  const tooLarge = { name: 'x'.repeat(1_000_000), alerts: [] };
  const kept = await keptOf([
    { ...tooLarge, id: 'pump', permits: [{ state: 'active' }], ancestorIds: ['unit'] },
    { ...tooLarge, id: 'jetty', permits: [], stopped: true, areaId: 'harbour', area: 'Harbour' },
  ]);
  const { dispatch, getState } = createStore();
  dispatch(opened({ rows: kept.rows, outline: kept.outline }));

  expect(kept.rows).toEqual([]);
  expect(getState().board.outline).toEqual({
    inside: { unit: ['work_active_inside'] },
    stops: { harbour: 'Harbour' },
  });
});

test('news replaces only what it changes, so that the rest is not redrawn', () => {
  const { dispatch, getState } = createStore();
  const news = (waiting) =>
    polled({ inbox: { plant: { id: 'plant' }, user: { id: 'user' }, work: [], waiting } });
  [opened(), news(1)].forEach(dispatch);
  const before = getState().session;

  dispatch(news(2));

  const { user, plant, inbox } = getState().session;
  expect(inbox.waiting).toBe(2);
  expect(inbox.work).toBe(before.inbox.work);
  expect(user).toBe(before.user);
  expect(plant).toBe(before.plant);
});
