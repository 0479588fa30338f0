import {
  areasOf,
  exceptionsFirst,
  filterChoices,
  matchingRows,
  rowTagged,
  tally,
  wantedAt,
} from '../src/helpers/board';
import { hasStatus, statusesInside, statusOf } from '../src/helpers/locationStatus';
import { foundLines, treeLines } from '../src/helpers/locationTree';

const work = (typeName, companyName, names, state = 'active') => ({
  number: 'PTW-2027-0001',
  state,
  status: ['active', 'handback'].includes(state) ? 'work_active' : 'suspended',
  typeName,
  companyName,
  headcount: names.length,
  people: names.map((name) => ({ name })),
});
const row = (name, area, status, { permits = [], severity } = {}) => ({
  id: name,
  name,
  area,
  areaId: `id of ${area}`,
  status,
  permits,
  alerts: severity ? [{ severity }] : [],
});

const ROWS = [
  row('Pump 10', 'Utilities', 'idle'),
  row('Pump 2', 'Utilities', 'idle'),
  row('Pipe rack', 'Synthesis', 'work_active', {
    permits: [
      work('Hot work', 'Example Welding', ['Łukasz Żółć']),
      work('Electrical', 'Maintenance', ['Олена']),
    ],
  }),
  row('Ramp', 'Logistics', 'suspended', { permits: [work('Hot work', 'Maintenance', [], 'suspended')] }),
  row('Cooler', 'Synthesis', 'alert', { severity: 'warning' }),
  row('Tank', 'Tank farm', 'alert', { severity: 'critical' }),
];

const names = (rows) => rows.map(({ name }) => name);
const found = (filters) => names(matchingRows(ROWS, { search: '', ...filters }));

test('critical alerts come first and idle locations last, with numbers in counting order', () => {
  expect(names(exceptionsFirst(ROWS))).toEqual(['Tank', 'Cooler', 'Ramp', 'Pipe rack', 'Pump 2', 'Pump 10']);
});

test('search ignores case, accents and the order of words', () => {
  expect(found({ search: ' zolc LUKASZ ' })).toEqual(['Pipe rack']);
  expect(found({ search: 'олена' })).toEqual(['Pipe rack']);
  expect(found({ search: 'utilities 10' })).toEqual(['Pump 10']);
});

test('a permit type and a company must meet on one permit', () => {
  expect(found({ type: 'Hot work' })).toEqual(['Pipe rack', 'Ramp']);
  expect(found({ type: 'Hot work', company: 'Maintenance' })).toEqual(['Ramp']);
});

test('each figure narrows the board to what it counts', () => {
  expect(tally(ROWS)).toEqual({ active: 2, people: 2, stopped: 1, alerts: 2 });
  expect(found({ focus: 'stopped' })).toEqual(['Ramp']);
  expect(found({ focus: 'alerts', areaId: 'id of Synthesis' })).toEqual(['Cooler']);
});

test('an area takes the worst status of its locations', () => {
  expect(areasOf(ROWS.slice(2))).toMatchObject([
    { name: 'Synthesis', status: 'alert', active: 2, locations: 2 },
    { name: 'Tank farm', status: 'alert' },
    { name: 'Logistics', status: 'suspended', stopped: 1 },
  ]);
});

test('work whose company is hidden offers no company to filter by', () => {
  const hidden = row('Flare', 'Utilities', 'work_active', { permits: [work('General', undefined, [])] });
  expect(filterChoices([hidden])).toEqual({
    areaId: [{ value: 'id of Utilities', label: 'Utilities' }],
    type: ['General'],
    company: [],
  });
});

test('a search finds the very tag among longer ones, a permit that has not started, and what a location lies in', () => {
  const rows = ['X-120', 'X-12'].map((tag) => ({ ...row(tag, 'Yard', 'idle'), tag }));
  const pump = { ...row('Pump', 'Yard', 'idle'), within: ['Unit 2'], planned: [{ number: 'PTW-2027-0042' }] };

  expect(rowTagged(rows, ' x12').tag).toBe('X-12');
  expect(foundLines(rows, 'x12').map(({ id }) => id)).toEqual(['X-12', 'X-120']);
  for (const search of ['0042', 'unit 2 pump'])
    expect(matchingRows([...rows, pump], { search })).toEqual([pump]);
});

test('the tree shows what lies in the areas and locations that are unfolded', () => {
  const inYard = (name, parentId) => ({ ...row(name, 'Yard', 'idle'), areaId: 'yard', parentId });
  const rows = [
    inYard('Pump', 'Level'),
    inYard('Level', 'Unit'),
    inYard('Unit'),
    inYard('Stray', 'Not kept'),
  ];
  const lines = (...open) =>
    treeLines(rows, (id) => open.includes(id)).map(({ name, depth }) => `${depth} ${name}`);

  expect(lines()).toEqual(['0 Yard']);
  expect(lines('yard', 'Unit')).toEqual(['0 Yard', '1 Stray', '1 Unit', '2 Level']);
});

test('the figures count permits by state, as the list of permits does', () => {
  const permits = ['active', 'handback', 'suspended', 'draft'].map((state) =>
    work('General', 'Own', [], state),
  );
  expect(tally([row('Yard', 'Yard', 'suspended', { permits })])).toMatchObject({ active: 1, stopped: 1 });
  expect(statusOf(row('Yard', 'Yard', 'work_active', { permits: [permits[1]] }))).toBe('handback');
});

test('the figures count only the permits that pass the filters', () => {
  const counted = (filters) => tally(matchingRows(ROWS, filters));
  expect(counted({ type: 'Hot work' })).toEqual({ active: 1, people: 1, stopped: 1, alerts: 0 });
  expect(counted({ areaId: 'id of Synthesis' })).toEqual({ active: 2, people: 2, stopped: 0, alerts: 1 });
  expect(counted({ search: 'rack electrical' })).toEqual({ active: 1, people: 1, stopped: 0, alerts: 0 });
});

test('a working location that has an alert passes both status filters', () => {
  const both = row('Flare', 'Yard', 'alert', { permits: [work('General', 'Own', [])], severity: 'warning' });
  const passes = (status) => matchingRows([both], { status }).length > 0;
  expect(['alert', 'work_active', 'suspended', 'idle'].filter(passes)).toEqual(['alert', 'work_active']);
});

test('a row brings forward the permit and the person that a search matched', () => {
  const permits = [work('General', 'Own', ['Ann']), work('Hot work', 'Own', ['Bo', 'Cy', 'Dee'])];
  const [found] = matchingRows([row('Rack', 'Yard', 'work_active', { permits })], { search: 'rack dee' });
  expect(wantedAt(found).map(({ people }) => names(people))).toEqual([['Dee', 'Bo', 'Cy']]);
});

test('a location is idle only with nothing inside it and its area running', () => {
  const unit = row('Unit', 'Yard', 'idle');
  const pump = { ...ROWS[2], ancestorIds: ['Unit', 'Level'] };
  const inside = statusesInside([pump]);

  expect(statusOf(unit, inside)).toBe('work_active_inside');
  expect(['work_active', 'idle'].map((status) => hasStatus(unit, status, inside))).toEqual([true, false]);
  expect(statusOf(unit, statusesInside([pump, { ...ROWS[5], parentId: 'Unit' }]))).toBe('alert_inside');
  expect(statusOf({ ...unit, permits: [{ state: 'handback' }] }, inside)).toBe('work_active_inside');
  expect(statusOf({ ...unit, stopped: true })).toBe('stopped');
  expect(statusOf(unit)).toBe('idle');
});
