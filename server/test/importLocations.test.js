import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesOf, openEmptyPlant, openPlant, refused } from './support/index.js';
import { csv, outcomeOf, preview, store } from './support/sheets.js';

const HEADINGS = 'tag,name,area,parent,lat,lng';

const BOILER_HOUSE = csv(
  `${HEADINGS},hazards,max persons,allowed from,allowed to,owner`,
  'B-1-V,Steam valve,,B-1,50.1002,20.2,,,,,Power',
  'B-1,Kocioł nr 1,Boilers,007,50.1001,20.2,steam|noise,3,22:00,06:00,Power',
  '007,Boiler house,Boilers,,50.1,20.2,,,,,Power',
  ',Gatehouse,,,50.2,20.3,,,,,Security',
);

async function locationsByName({ admin }) {
  return Object.fromEntries((await admin.list('/locations')).map((location) => [location.name, location]));
}

test('a preview says what would happen, names the columns that it ignores and stores nothing', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const report = await preview(admin, 'locations', BOILER_HOUSE);

  assert.deepEqual(outcomeOf(report), [4, 0, 0]);
  assert.deepEqual([report.preview, report.stored, report.ignoredColumns], [true, false, ['owner']]);
  assert.deepEqual(await admin.list('/locations'), []);
  assert.deepEqual(await admin.list('/areas'), []);
});

test('parents come in any order, and a row with no area takes its parent’s or "Unassigned"', async (t) => {
  const plant = await openEmptyPlant(t);
  await store(plant.admin, 'locations', BOILER_HOUSE);
  const stored = await locationsByName(plant);

  assert.equal(stored['Boiler house'].tag, '007');
  assert.equal(stored['Steam valve'].parentId, stored['Kocioł nr 1'].id);
  assert.deepEqual([stored['Steam valve'].area, stored.Gatehouse.area], ['Boilers', 'Unassigned']);
  const { place } = await plant.admin.get(`/locations/${stored['Steam valve'].id}`);
  assert.deepEqual([place.hazards, place.allowedFrom], [['steam', 'noise'], '22:00']);
  assert.equal((await plant.admin.get('/board')).locations.length, 4);
});

test('an import is audited, and a second one changes nothing', async (t) => {
  const plant = await openEmptyPlant(t);
  await store(plant.admin, 'locations', BOILER_HOUSE);
  const events = await plant.rowsOf('events');
  const { cursor } = await plant.admin.get('/board');
  assert.equal(events.filter(({ type }) => type === 'location.created').length, 4);
  assert.equal(events.at(-1).type, 'locations.imported');

  assert.deepEqual(outcomeOf(await store(plant.admin, 'locations', BOILER_HOUSE)), [0, 0, 4]);
  assert.deepEqual(await plant.rowsOf('events'), events);
  assert.deepEqual((await plant.admin.get('/board', { since: cursor })).locations, []);
});

test('coordinates that are both 0, or swapped since the last import, are refused', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', BOILER_HOUSE);

  const { errors } = await preview(
    admin,
    'locations',
    csv(HEADINGS, '007,Boiler house,Boilers,,20.2,50.1', 'N,New,Yard,,0,0'),
  );

  assert.match(errors[0].message, /look swapped: the location is at 50.1, 20.2/);
  assert.match(errors[1].message, /both 0/);
});

test('one bad row stops the whole file, unless bad rows are skipped along with what lies inside them', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = csv(HEADINGS, 'A,Good,Yard,,50,20', '', 'B,Lost,Yard,,95,20', 'C,Inside lost,Yard,B,50,20');
  const errors = [
    '4: Latitude must be between -90 and 90. The cell holds "95".',
    '5: Its parent, in row 4, has an error.',
  ];

  assert.deepEqual(outcomeOf(await store(admin, 'locations', file)), [0, 0, 0, ...errors]);
  assert.deepEqual(await admin.list('/locations'), []);
  assert.deepEqual(outcomeOf(await store(admin, 'locations', file, { skipInvalid: true })), [
    1,
    0,
    0,
    ...errors,
  ]);
  assert.deepEqual(namesOf(await admin.list('/locations')), ['Good']);
});

test('rows that would break the tree, or repeat another, are refused by number', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const chain = Array.from(
    { length: 9 },
    (_, level) => `L${level},Level,Tower,${level ? `L${level - 1}` : ''},50,20`,
  );
  const file = csv(
    HEADINGS,
    'A,Hen,Yard,B,50,20',
    'B,Egg,Yard,A,50,20',
    'C,Stray,Yard,Nowhere,50,20',
    'D,Next door,Yard,L0,50,20',
    'E,Vague,Tower,Level,50,20',
    'a,Twin,Yard,,50,20',
    ',Shed,Yard,,50,20',
    ',SHED,yard,,50,20',
    ...chain,
  );
  assert.deepEqual(outcomeOf(await preview(admin, 'locations', file)).slice(3), [
    '2: A location cannot lie inside itself.',
    '3: A location cannot lie inside itself.',
    '4: The parent "Nowhere" is not in the file or in the plant.',
    '5: Level is in Tower, so what lies inside it must be too.',
    '6: Several locations are called "Level". Give the parent a tag, and use that.',
    '7: Row 2 already has the tag "a".',
    '9: Row 8 has the same name, area and coordinates. Remove one, or give each a tag.',
    '18: Locations can be nested at most 8 deep.',
  ]);
});

test('an empty cell clears its field, a missing column keeps it, and what lies inside moves along', async (t) => {
  const plant = await openEmptyPlant(t);
  await store(plant.admin, 'locations', BOILER_HOUSE);
  const file = csv(
    'tag,name,area,lat,lng,max persons',
    '007,Old boiler house,Museum,50.1,20.2,',
    'b-1,Kocioł nr 1,,50.1001,20.2,',
  );
  const report = await store(plant.admin, 'locations', file);
  const stored = await locationsByName(plant);

  assert.deepEqual(report.changes[1].details, ['Area: Boilers → Museum', 'Max persons: 3 → none']);
  assert.deepEqual(stored['Kocioł nr 1'].hazards, ['steam', 'noise']);
  assert.equal(stored['Kocioł nr 1'].maxPersons, null);
  assert.equal(stored['Steam valve'].area, 'Museum');
});

test('a location without a tag is found by name, area and coordinates, and can be given one', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', BOILER_HOUSE);
  const file = csv('tag,name,lat,lng', 'G-1,Gatehouse,50.2,20.3', ',Gatehouse,50.9,20.3');
  assert.deepEqual(outcomeOf(await store(admin, 'locations', file)), [1, 1, 0]);
});

test('a tag that a spreadsheet robbed of its zeros does not make a second location', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', BOILER_HOUSE);
  const { errors } = await preview(admin, 'locations', csv(HEADINGS, '7,Boiler house,Boilers,,50.1,20.2'));
  assert.match(errors[0].message, /"7" looks like "007" without its leading zeros/);
});

test('the issuer of an open permit hears of a hazard that an import adds, and the authorities stay', async (t) => {
  const plant = await openPlant(t);
  await plant.approved();
  const { id, name, area, lat, lng, areaAuthorityIds } = plant.location;
  await store(
    plant.admin,
    'locations',
    csv('name,area,lat,lng,hazards', [name, area, lat, lng, 'asbestos'].join()),
  );

  assert.match(JSON.stringify(await plant.issuer.notices()), /has a new hazard: asbestos/);
  assert.deepEqual((await plant.admin.get(`/locations/${id}`)).areaAuthorityIds, areaAuthorityIds);
});

test('only an administrator imports or exports locations', async (t) => {
  const { safety } = await openPlant(t);
  await refused(preview(safety, 'locations', BOILER_HOUSE), 'forbidden');
  await refused(safety.get('/locations.csv'), 'forbidden');
});

async function addAwkwardLocations({ admin }) {
  const add = (name, fields) =>
    admin.post('/locations', { name, area: '@area', lat: -33.123456789, lng: -70, ...fields });
  const north = await add('=SUM(A1)', { tag: '0042', hazards: ['gas, flammable'], musterPoint: '+gate;-1' });
  const south = await add('\'=two\nlines  "quoted"', { tag: '-1', hazards: ['a|b', 'c\\'], radiusM: 40 });
  await add('Γιώργος', { tag: '="7"', parentId: south.id, allowedFrom: '22:00', allowedTo: '06:00' });
  return { add, north, south };
}

for (const format of ['csv', 'xlsx']) {
  test(`the ${format} export imports back unchanged, twins without tags included`, async (t) => {
    const plant = await openEmptyPlant(t);
    const { add, north, south } = await addAwkwardLocations(plant);
    for (const unit of [north, south])
      await add('Valve', { parentId: (await add('Level 1', { parentId: unit.id })).id });
    await add('Gone', { archived: true });

    const file = await plant.admin.get(`/locations.${format}`);
    assert.deepEqual(outcomeOf(await store(plant.admin, 'locations', file)), [0, 0, 7]);
  });

  test(`the ${format} export fills another plant with the same locations`, async (t) => {
    const [source, copy] = [await openEmptyPlant(t), await openEmptyPlant(t)];
    await addAwkwardLocations(source);
    await store(copy.admin, 'locations', await source.admin.get(`/locations.${format}`));

    const factsOf = async ({ admin }) =>
      (await admin.list('/locations')).map(({ id, areaId, parentId, revision, name, ...facts }) => ({
        ...facts,
        name: name.replace(/\s+/g, ' '),
        isNested: Boolean(parentId),
      }));
    assert.deepEqual(await factsOf(copy), await factsOf(source));
  });
}

test('no text in the CSV export starts a formula, wherever a spreadsheet splits the line', async (t) => {
  const plant = await openEmptyPlant(t);
  await addAwkwardLocations(plant);
  const exported = (await plant.admin.get('/locations.csv')).toString();
  const risky = exported.split(/[,;\n]/).filter((cell) => /^"*[=+\-@]/.test(cell));
  assert.deepEqual([...new Set(risky)], ['-33.123456789', '-70']);
});
