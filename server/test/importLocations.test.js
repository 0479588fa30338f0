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

test('a commit under a preview’s tag does only what that preview showed', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const tank = await admin.post('/locations', { tag: 'T1', name: 'Tank', area: 'Yard', lat: 50, lng: 20 });
  const file = csv(
    `${HEADINGS},hazards,max persons`,
    'T1,Tank,Yard,,50,20,,',
    'U,Unit,Yard,,50,20,,',
    'V,Valve,,U,50,20,,',
  );
  const commit = ({ etag }) =>
    admin.post('/imports/locations?commit=true', file, { type: 'text/csv', headers: { 'if-match': etag } });
  const first = await preview(admin, 'locations', file);
  await admin.patch(`/locations/${tank.id}`, { hazards: ['H2S'], maxPersons: 2 });

  const { current } = (await refused(commit(first), 'stale')).details;
  assert.deepEqual(current.changes[0].details, ['Hazards: H2S → none', 'Max persons: 2 → none']);
  assert.deepEqual(
    (await admin.list('/locations')).map(({ hazards }) => hazards),
    [['H2S']],
  );

  await admin.patch(`/locations/${tank.id}`, { maxPersons: 1 });
  await refused(commit(current), 'stale');
  const last = await preview(admin, 'locations', file);
  await admin.patch(`/locations/${tank.id}`, { musterPoint: 'North gate' });
  assert.deepEqual(outcomeOf(await commit(last)), [2, 1, 0]);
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

  assert.match(errors[0].message, /look swapped: .* is at 50.1\d*, 20.2/);
  assert.match(errors[1].message, /both 0/);
});

test('a new row with swapped coordinates is refused, also beside another such row, but separate sites are not', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const good = ['A,Pump,Yard,,52.58,19.67', 'B,Tank,Yard,,52.581,19.671', 'C,Flare,Yard,,52.59,19.68'];
  const swapped = ['X,Stray,Yard,,19.672,52.582', 'Y,Second stray,Yard,,19.673,52.583'];
  const sites = ['S,Depot,North,,54.35,18.65', 'T,Terminal,Gulf,,25.2,55.3', 'U,Well,Nile,,30.01,30.02'];
  const faultyRows = async (...rows) =>
    (await preview(admin, 'locations', csv(HEADINGS, ...rows))).errors.map(({ row }) => row);

  assert.deepEqual(await faultyRows(...swapped, ...good, ...sites), [2, 3]);
  await store(admin, 'locations', csv(HEADINGS, good[0]));
  assert.deepEqual(await faultyRows(swapped[0], ...sites), [2]);
});

test('swapped new rows do not outvote a stored location, nor the right row beside them', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', csv(HEADINGS, 'A,Pump,Yard,,52.59,19.68'));
  const swapped = [1, 2, 3].map((n) => `X${n},Stray,Yard,,19.68${n},52.59`);

  const { errors } = await preview(
    admin,
    'locations',
    csv(HEADINGS, ...swapped, 'B,Tank,Yard,,52.59,19.681'),
  );
  assert.deepEqual(
    errors.map(({ row }) => row),
    [2, 3, 4],
  );
});

test('the correction of swapped coordinates is accepted', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', csv(HEADINGS, 'A,Pump,Yard,,52.58,19.67'));

  for (const tags of [['X'], ['P', 'Q', 'R', 'S']]) {
    for (const tag of tags)
      await admin.post('/locations', { tag, name: 'Stray', area: 'Yard', lat: 19.672, lng: 52.582 });
    const corrected = csv(HEADINGS, ...tags.map((tag) => `${tag},Stray,Yard,,52.582,19.672`));
    assert.deepEqual(outcomeOf(await store(admin, 'locations', corrected)), [0, tags.length, 0]);
  }
});

test('the form refuses 0, 0 too', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const add = (lat) => admin.post('/locations', { name: 'Buoy', area: 'Sea', lat, lng: 0 });

  await refused(add(0), 'malformed', /both 0/);
  await refused(admin.patch(`/locations/${(await add(1)).id}`, { lat: 0 }), 'malformed', /both 0/);
});

test('a row for an archived location says so, and changes nothing', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await admin.post('/locations', {
    tag: 'A',
    name: 'Old pump',
    area: 'Yard',
    lat: 50,
    lng: 20,
    archived: true,
  });

  assert.deepEqual(outcomeOf(await store(admin, 'locations', csv(HEADINGS, 'a,New pump,Yard,,50,20'))), [
    0,
    0,
    0,
    '2: This row is A Old pump, which is archived. Restore it in the app, or remove the row.',
  ]);
});

test('untagged namesakes under different parents are different locations, in one file or in several', async (t) => {
  const plant = await openEmptyPlant(t);
  const units = ['A', 'B', 'C'].map((tag) => `${tag},Unit ${tag},Yard,,50,20`);
  const stairs = (...parents) =>
    csv(HEADINGS, ...units, ...parents.map((parent) => `,Stair,Yard,${parent},50,20`));

  assert.deepEqual(outcomeOf(await store(plant.admin, 'locations', stairs('A', 'B'))), [5, 0, 0]);
  assert.deepEqual(outcomeOf(await store(plant.admin, 'locations', stairs('C', 'Unit B'))), [1, 0, 4]);
  assert.deepEqual(outcomeOf(await store(plant.admin, 'locations', stairs('B', 'C', 'A'))), [0, 0, 6]);
});

test('an untagged location stays itself when its parent gets a tag', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', csv(HEADINGS, ',Unit,Yard,,50,20', ',Stair,Yard,Unit,50,20'));

  const tagged = csv(HEADINGS, ',Stair,Yard,U-1,50,20', 'U-1,Unit,Yard,,50,20');
  assert.deepEqual(outcomeOf(await store(admin, 'locations', tagged)), [0, 1, 1]);
});

test('one bad parent is one error, however much lies inside it', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const inside = Array.from({ length: 19 }, (_, n) => [
    `L${n},Level,Yard,U,50,20`,
    `V${n},Valve,Yard,L${n},50,20`,
  ]).flat();

  for (const [unit, cause] of [
    ['U,Unit,Yard,,95,20', /^2: Latitude must.* holds back rows 3, 4, .* and 28 more\.$/],
    ['Typo,Unit,Yard,,50,20', /^3: The parent "U" is not in the file.* and 27 more\.$/],
  ]) {
    const report = await preview(admin, 'locations', csv(HEADINGS, unit, ...inside));
    assert.equal(report.errors.length, 1);
    assert.match(outcomeOf(report)[3], cause);
    assert.equal(report.created + report.skipped, 39);
  }
});

test('another area for a unit moves what is inside it, though those rows still name the old one', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const list = (area) =>
    csv(HEADINGS, `U,Unit,${area},,50,20`, 'L,Level,Yard,U,50,20', ',Valve,Yard,L,50,20');
  await store(admin, 'locations', list('Yard'));

  assert.deepEqual(outcomeOf(await store(admin, 'locations', list('Dock'))), [0, 3, 0]);
  assert.deepEqual(
    (await admin.list('/locations')).map(({ area }) => area),
    ['Dock', 'Dock', 'Dock'],
  );
});

test('untagged locations inside a tagged one stay themselves when the file calls their area otherwise', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = csv(HEADINGS, 'U,Unit,Yard,,50,20', ',Level,Yard,U,50,20', ',Stair,Yard,Level,50,20');
  await store(admin, 'locations', file);
  const [yard] = await admin.list('/areas');
  await admin.patch(`/areas/${yard.id}`, { name: 'Dock' });

  assert.deepEqual(outcomeOf(await store(admin, 'locations', file)), [0, 3, 0]);
  assert.deepEqual(namesOf(await admin.list('/locations')).sort(), ['Level', 'Stair', 'Unit']);
});

test('one bad row stops the whole file, unless bad rows are skipped along with what lies inside them', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = csv(HEADINGS, 'A,Good,Yard,,50,20', '', 'B,Lost,Yard,,95,20', 'C,Inside lost,Yard,B,50,20');
  const errors = ['4: Latitude must be between -90 and 90. The cell holds "95". This also holds back row 5.'];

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
    '9: Row 8 has the same name, area, parent and coordinates. Remove one, or give each a tag.',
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
      (await admin.list('/locations')).map(({ id, areaId, parentId, revision, etag, name, ...facts }) => ({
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
