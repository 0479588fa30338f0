import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openEmptyPlant, refused } from './support/index.js';
import { csv, formatted, outcomeOf, preview, store, xlsx } from './support/sheets.js';

const HEADINGS = ['tag', 'name', 'area', 'hazards', 'max persons', 'lat', 'lng'];

const mergedDown = (column, startRow, endRow) => ({ startRow, endRow, startCol: column, endCol: column });

/** The workbook with a change to the XML of one part, for what the library would not write. */
function rewritten(workbook, path, from, to) {
  const parts = unzipSync(workbook);
  assert.match(strFromU8(parts[path]), from);
  return Buffer.from(zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace(from, to)) }));
}

async function storedFrom(admin, file, ...fields) {
  assert.deepEqual((await store(admin, 'locations', file)).errors, []);
  return (await admin.list('/locations')).map((location) => fields.map((field) => location[field]));
}

test('a merged cell holds for every row that it spans, and for no other column', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = await xlsx({
    rows: [
      HEADINGS,
      ['A', 'Pump A', formatted(7, '000'), 'Benzene', null, 50, 20],
      ['B', 'Pump B', null, null, null, 50, 20],
      [],
      ['C', 'Pump C', null, null, null, 50, 20],
      ['D', 'Pump D', 'Yard', null, null, 50, 20],
    ],
    merges: [mergedDown(2, 1, 4), { ...mergedDown(3, 1, 4), endCol: 4 }],
  });

  assert.deepEqual(await storedFrom(admin, file, 'tag', 'area', 'hazards', 'maxPersons'), [
    ['A', '007', ['Benzene'], null],
    ['B', '007', ['Benzene'], null],
    ['C', '007', ['Benzene'], null],
    ['D', 'Yard', [], null],
  ]);
});

test('a formula that failed is an error that names its cell, and clears nothing', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(
    admin,
    'locations',
    csv(HEADINGS, 'A,Pump A,Yard,Benzene,2,50,20', 'B,Pump B,Yard,Benzene,2,50,20'),
  );
  const failed = (value) => ({ value, type: 'error' });
  const rows = (asCell) => [
    HEADINGS,
    ['A', 'Pump A', 'Yard', asCell('#N/A'), 2, 50, 20],
    ['B', 'Pump B', 'Yard', 'Benzene', asCell('#DIV/0!'), 50, 20],
  ];

  for (const file of [await xlsx({ rows: rows(failed) }), csv(...rows(String))]) {
    assert.deepEqual(outcomeOf(await store(admin, 'locations', file, { skipInvalid: true })), [
      0,
      0,
      0,
      '2: Hazards holds the spreadsheet error #N/A, in cell D2.',
      '3: Max persons holds the spreadsheet error #DIV/0!, in cell E3.',
    ]);
  }
  const uncalculated = await xlsx({ rows: rows(() => ({ formula: 'Z1' })) });
  await refused(store(admin, 'locations', uncalculated), 'unreadable_file', /cell D2 has no result/);
});

test('a tag reads as the spreadsheet shows it, and a coordinate keeps its full value', async (t) => {
  const { admin } = await openEmptyPlant(t);
  await store(admin, 'locations', csv(HEADINGS, '77,A,Yard,,,50.123456,20'));
  const row = (tag, name) => [
    tag,
    name,
    'Yard',
    null,
    formatted(1200, '#,##0'),
    formatted(50.123456, '0.00'),
    20,
  ];
  const file = await xlsx({
    rows: [
      HEADINGS,
      row(formatted(77, '0000'), 'A'),
      row(formatted(5, '"TK-"000'), 'B'),
      row(450000000001, 'C'),
    ],
  });

  assert.deepEqual(await storedFrom(admin, file, 'tag', 'lat', 'maxPersons'), [
    ['0077', 50.123456, 1200],
    ['TK-005', 50.123456, 1200],
    ['450000000001', 50.123456, 1200],
  ]);
});

test('dates that count from 1904 are the days that the spreadsheet shows', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const rows = [
    ['name', 'badge', 'qualification', 'valid until'],
    ['Gus Example', 1, 'rigging', formatted(46459, 'yyyy-mm-dd')],
  ];
  const workbook = await xlsx({ rows }, { dateSystem: '1904' });

  for (const flag of ['1', 'true']) {
    const file = rewritten(workbook, 'xl/workbook.xml', /date1904="\w+"/, `date1904="${flag}"`);
    const { changes } = await preview(admin, 'people', file, { companyId: admin.companyId });
    assert.equal(changes[0].details.at(-1), 'rigging until 2031-03-14');
  }
});

test('a tiny workbook with a cell in the last corner of its sheet is refused for its size', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const file = rewritten(
    await xlsx({ rows: [HEADINGS] }),
    'xl/worksheets/sheet1.xml',
    /<\/sheetData>/,
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
  );
  await refused(preview(admin, 'locations', file), 'too_large', /too many cells/);
});

test('a list splits between hazards only, and a spreadsheet error among them is an error', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const fileOf = (...cells) =>
    csv('name,lat,lng,hazards', ...cells.map((cell, n) => `Drum ${n},50,20,"${cell}"`));
  const hazards = [
    'N, N-Dimethylformamide',
    'cis,trans-decalin',
    'UV-C',
    'X-ray',
    '1, 2-Dichloroethane',
    'H2S',
  ];

  assert.deepEqual(await storedFrom(admin, fileOf(`${hazards.join(', ')},n-hexane`), 'hazards'), [
    [[...hazards, 'n-hexane']],
  ]);
  const { errors } = await preview(admin, 'locations', fileOf('Benzene, #N/A', '#REF!|Benzene'));
  assert.deepEqual(
    errors.map(({ message }) => message),
    [
      'Hazards holds the spreadsheet error #N/A, in cell D2.',
      'Hazards holds the spreadsheet error #REF!, in cell D3.',
    ],
  );
});

test('a chemical keeps its commas, a dash is empty, and the whole day is any hour', async (t) => {
  const { admin } = await openEmptyPlant(t);
  const headings = ['name', 'hazards', 'max persons', 'allowed from', 'allowed to', 'lat', 'lng'];
  const hazards = "N,N-Dimethylformamide,noise,X-ray, 1,2-Dichloroethane; N,N,N',N'-TMEDA";
  const typed = csv(headings, `Drums,"${hazards}",-,00:00,24:00,50,20`, '-,-,-,-,-,-,-', 'Shed,–,,-,-,50,20');
  const inCells = await xlsx({
    rows: [headings, ['Drums', hazards, '-', formatted(0, 'h:mm'), formatted(1, '[h]:mm'), 50, 20]],
  });

  for (const file of [typed, inCells]) {
    assert.deepEqual(await storedFrom(admin, file, 'hazards', 'maxPersons', 'allowedFrom', 'allowedTo'), [
      [
        ['N,N-Dimethylformamide', 'noise', 'X-ray', '1,2-Dichloroethane', "N,N,N',N'-TMEDA"],
        null,
        null,
        null,
      ],
      [[], null, null, null],
    ]);
  }
});
