import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { openEmptyPlant, refused } from './support/index.js';
import { csv, formatted, outcomeOf, preview, store, xlsx } from './support/sheets.js';

const HEADINGS = ['tag', 'name', 'lat', 'lng', 'hazards', 'max persons', 'allowed from', 'allowed to'];
const CLEAN = csv(HEADINGS, '007,"Šachta, café",50.5,-3.25,dust|noise,1200,07:00,19:00');

const time = (hours) => formatted(hours / 24, 'h:mm');
const WORKBOOK_ROW = ['007', 'Šachta, café', 50.5, -3.25, 'dust\nnoise', 1200, time(7), time(19)];

const SAME_LOCATION = {
  'a title, empty rows, semicolons and decimal commas': [
    csv(
      '\ufeffSite list, March;;',
      ';;',
      HEADINGS.join(';'),
      '007;Šachta, café;50,5;-3,25;dust, noise;1 200;7:00;19:00:00',
      ';;',
    ),
  ],
  'a sep= line, a protected tag and a twelve-hour clock': [
    csv('sep=:', HEADINGS.join(':'), '="007":Šachta, café:50.5:−3.25:Noise; Dust:1200.0:7 am:"7:00 PM"'),
  ],
  'other headings, repeated, with degrees and minutes': [
    csv(
      'Tag no.\tLOCATION\tLatitude (°)\tLong',
      'Tag no.\tLOCATION\tLatitude (°)\tLong',
      "００７\t Šachta,\u00a0cafe\u0301 \t50°30'N\t3.25° W",
    ),
  ],
  'Windows-1252': [
    Buffer.from('tag,name,lat,lng\n007,"\x8aachta, caf\xe9",50.5,-3.25', 'latin1'),
    { encoding: 'windows-1252' },
  ],
  'UTF-16': [Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), { encoding: 'utf-16le' }],
  'a workbook with time cells, behind a cover sheet': [
    await xlsx([
      { name: 'Cover', rows: [['Name'], ['Site list']] },
      { name: 'List', rows: [['Site list'], [], HEADINGS, WORKBOOK_ROW] },
    ]),
  ],
};

test('a file as people save it reads like a clean one', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', CLEAN);
  for (const [name, [file, options]] of Object.entries(SAME_LOCATION)) {
    await t.test(name, async () =>
      assert.deepEqual(outcomeOf(await preview(admin, 'locations', file, options)), [0, 0, 1]),
    );
  }
});

test('a doubtful cell is reported with its cause, under the number that a spreadsheet gives its row', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const rows = [
    ['B,Split,50,5,3,25,,,,', /more cells than there are headings/],
    ['C,Crowd,50,3,,1.200,,', /thousands or a decimal/],
    ['4.5E+11,Long tag,50,3,,,,', /shortened by the spreadsheet/],
    ['D,#REF!,50,3,,,,', /spreadsheet error #REF!/],
    ['E,Swapped,3° W,50° N,,,,', /latitude and longitude swapped/],
    ['F,Half a day,50,3,,,06:00,', /Give both/],
    ['G,Fraction,50,3,,,0.25,18:00', /must be a time like 06:00/],
  ];
  const file = csv('sep=,', 'Title', HEADINGS, 'A,"Two\nlines",50,3,,,,', '', ...rows.map(([line]) => line));
  const { errors } = await preview(admin, 'locations', file);

  assert.deepEqual(
    errors.map(({ row }) => row),
    rows.map((_, index) => index + 5),
  );
  errors.forEach(({ message }, index) => assert.match(message, rows[index][1]));
});

test('an encoding is asked for and never guessed, even if only the last letter shows it', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = Buffer.from('lat,lng,name\n50,3,Toru\xf1', 'latin1');
  const { status, body } = await admin.send('POST', '/imports/locations', file, { type: 'text/csv' });

  assert.deepEqual([status, body.details], [422, { needs: 'encoding' }]);
  assert.equal(
    (await preview(admin, 'locations', file, { encoding: 'windows-1250' })).changes[0].name,
    'Toruń',
  );
  await refused(preview(admin, 'locations', file, { encoding: 'klingon' }), 'malformed', /Encoding must be/);
});

test('a file that cannot be read says why', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const list = (name) => ({ name, rows: [HEADINGS, WORKBOOK_ROW] });
  const workbook = await xlsx([list('North'), list('South')]);
  for (const [file, cause] of [
    [csv(), /is empty/],
    [csv('Pump,50,3'), /No row of headings/],
    [csv('name,lat', 'Pump,50'), /lack "Longitude"/],
    [csv('name,lat,lng,Name'), /Two columns are headed/],
    [csv('name,lat,lng', '"Pump,50,3', 'Tank,50,3'), /quotation mark in row 2/],
    [Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0]), /old xls workbook/],
    [workbook, /"North" and "South" each hold a list/],
    [workbook.subarray(0, 900), /damaged/],
    [Buffer.from(zipSync({ 'notes.txt': strToU8('Hello') })), /not an xlsx workbook/],
  ]) {
    await refused(preview(admin, 'locations', file), 'unreadable_file', cause);
  }
});

test('the limits hold for rows, for bytes and after unzipping, whatever the zip claims', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const overLimit = 10 * 1024 * 1024 + 1;
  const zip = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(overLimit) }));
  const understated = Buffer.from(zip);
  const UNZIPPED_SIZE_AT = 22;
  understated.writeUInt32LE(100, UNZIPPED_SIZE_AT);

  for (const [file, limit] of [
    [Buffer.from(`name,lat,lng${'\nPump,50,3'.repeat(20_001)}`), /20,000 rows/],
    [csv(`name,lat,lng${',note'.repeat(500)}`), /500 columns/],
    [Buffer.alloc(overLimit, 'a'), /10 MB/],
    [zip, /Unzipped.*10 MB/],
    [understated, /Unzipped.*10 MB/],
  ]) {
    await refused(preview(admin, 'locations', file), 'too_large', limit);
  }
});

test('a zip that understates its size everywhere is not unpacked past that', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const zip = Buffer.from(zipSync({ '[Content_Types].xml': new Uint8Array(50 * 1024 * 1024) }));
  zip.writeUInt32LE(0, 22);
  zip.writeUInt32LE(0, zip.lastIndexOf('PK\x01\x02') + 24);

  await refused(preview(admin, 'locations', zip), 'unreadable_file', /damaged/);
});

test('every template is an empty list whose columns are all known', async (t) => {
  const { admin } = await openEmptyPlant(t);
  for (const subject of ['locations', 'people']) {
    for (const format of ['csv', 'xlsx']) {
      const report = await preview(admin, subject, await admin.get(`/imports/${subject}/template.${format}`));
      assert.deepEqual([...outcomeOf(report), ...report.ignoredColumns], [0, 0, 0]);
    }
  }
});
