import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { DAY, iso, openPlant, refused, START } from './support/index.js';
import { rowsOfXlsx } from './support/sheets.js';
import { openPostOffice } from './support/postOffice.js';

const MARKUP = '<script>alert("x")</script> & ) Tj \\';
const FORMULAS = ['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\n+2'];

async function printed(person, permit) {
  const { text } = await extractText(new Uint8Array(await person.get(`/permits/${permit.id}/pdf`)));
  return text;
}

const csvRegister = async (person, filters) =>
  Papa.parse(String(await person.get('/register.csv', filters)), { header: true, skipEmptyLines: true }).data;

test('the printed permit shows what was typed, in three scripts, with its signatures and hash', async (t) => {
  const plant = await openPlant(t);
  const names = ['Łucja Żółć', 'Nguyễn Thị Huệ', 'Γιώργος Παράδειγμα', 'Ольга Примерова'];
  const crew = [];
  for (const name of names) crew.push(await plant.addPerformer(name));
  const permit = await plant.active({ crew, description: `${MARKUP}\r\n=1+1` });

  const page = (await printed(plant.issuer, permit)).join('\n');

  for (const text of [...names, `${MARKUP}\n=1+1`, permit.number, permit.contentHash, 'Arno Authority'])
    assert.ok(page.includes(text), `The permit lacks "${text}":\n${page}`);
  assert.doesNotMatch(page, /not valid/i);
});

test('a permit that is not valid for work says so on every page', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active({ description: 'A step.\n'.repeat(120) });
  await plant.issuer.act('suspend', permit);

  const pages = await printed(plant.issuer, permit);

  assert.ok(pages.length > 1);
  for (const page of pages) assert.match(page, /NOT VALID FOR WORK/);
  assert.equal(pages.join().match(/A step\./g).length, 120);
});

test('an approved permit prints as not valid after a failed gas test nearby, a suspension or under a block', async (t) => {
  const plant = await openPlant(t);
  const { admin, authority, issuer } = plant;
  const textOf = async (permit) => (await printed(issuer, permit)).join('\n');
  const approvedElsewhere = async (fields) =>
    plant.approved({ location: await plant.addLocation('Bay'), ...fields });

  const [tested, beside] = [await plant.approved(), await plant.approved()];
  await authority.testGas(tested, { h2s: 50 });
  assert.match(
    await textOf(beside),
    /A gas test here or nearby failed.*FAILED at .*H2S 50 ppm.*NOT VALID FOR WORK/s,
  );

  const contractor = await plant.addContractor('Alder');
  const theirs = await approvedElsewhere({ crew: [contractor.worker] });
  await admin.patch(`/companies/${contractor.id}`, { status: 'suspended' });
  assert.match(await textOf(theirs), /NOT VALID FOR WORK\s+The company is not cleared/);

  await admin.post('/conflict-rules', { typeIds: [plant.type.id, plant.type.id], level: 'block' });
  const untested = await approvedElsewhere({ gasTestRequired: true });
  assert.match(await textOf(untested), /Nobody may go in until a new gas test has passed/);
  await plant.active({ locationId: untested.locationId });
  assert.match(await textOf(untested), /NOT VALID FOR WORK\s+Conflicting work/);
});

test('names add no header, recipient or markup to a mail', async (t) => {
  const office = await openPostOffice(t);
  const plant = await openPlant(t, { smtpUrl: office.url });
  const trick = '\r\nBcc: other@example.com\r\n\r\n.\r\n';
  const officer = await plant.addPerson(`Zoë", <other@example.com>${trick}x`, ['safety_officer']);
  const location = await plant.addLocation(`=1+1${trick}${MARKUP}`);
  const permit = await plant.accepted({ location });

  await refused(plant.performer.checkIn(permit, { metresAway: 400 }), 'too_far');
  await plant.core.sendMail();

  const [{ recipients, to, bcc, html, subject, text }] = office.take(officer);
  assert.deepEqual([recipients, to.length, bcc, html], [[officer.email], 1, undefined, undefined]);
  assert.match(subject, /^Warning alert: geofence at =1\+1 +Bcc: other@example.com +\. +<script>/);
  assert.ok(text.includes(MARKUP));
  assert.deepEqual(office.take({ email: 'other@example.com' }), []);
});

test('the register holds no formula, and keeps line breaks within their cell', async (t) => {
  const plant = await openPlant(t);
  const plain = [MARKUP, 'Two\nlines, "quoted"', 'Part_x0041_7'];
  for (const description of [...FORMULAS, ...plain, 'No\u0007bell\uffff']) {
    await plant.draft({ description });
    await plant.wait(1000);
  }

  const csv = (await csvRegister(plant.issuer)).map((row) => row.Description);
  assert.deepEqual(csv.slice(0, -1), [...FORMULAS.map((text) => `'${text}`), ...plain]);

  const workbook = await plant.issuer.get('/register.xlsx');
  const [headings, ...rows] = await rowsOfXlsx(workbook);
  assert.deepEqual(
    rows.map((row) => row[headings.indexOf('Description')]),
    [...FORMULAS, ...plain, 'Nobell'],
  );
  assert.doesNotMatch(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml']), /<f[ >]|<script/);
});

test('the register filters by date, area, type, company and state', async (t) => {
  const plant = await openPlant(t);
  const contractor = await plant.addContractor('Alder');
  const location = await plant.addLocation('Tank', { area: 'Storage' });
  const type = await plant.addType('Painting');
  const cases = [
    [{ from: '2027-06-16', to: '2027-06-16' }, await plant.draft({ plannedStart: iso(START, 2 * DAY) })],
    [{ areaId: location.areaId }, await plant.draft({ location })],
    [{ typeId: type.id }, await plant.draft({ type })],
    [{ companyId: contractor.id }, await plant.draft({ crew: [contractor.worker] })],
    [{ state: 'active' }, await plant.active()],
  ];

  for (const [filters, { number }] of cases) {
    assert.deepEqual(
      (await csvRegister(plant.safety, filters)).map((row) => row.Number),
      [number],
    );
  }
});

test("the register lists a location's hazards with the work's own", async (t) => {
  const plant = await openPlant(t);
  const location = await plant.addLocation('Bund', { hazards: ['Flammable liquid'] });
  await plant.submitted({ location, hazards: ['Sparks'] });

  const [{ Hazards }] = await csvRegister(plant.issuer);

  assert.equal(Hazards, 'Sparks; Flammable liquid');
});

test('the register of a day holds the work done then, though a later version has other times and people', async (t) => {
  const plant = await openPlant(t);
  const { issuer } = plant;
  const permit = await plant.active();
  await issuer.act('suspend', permit);
  await issuer.act('new-version', permit);
  await issuer.edit(
    permit,
    await plant.permitFields({
      plannedStart: iso(START, 3 * DAY),
      crew: [await plant.addPerformer('Rita Relief')],
    }),
  );

  const [row] = await csvRegister(plant.safety, { from: '2027-06-14', to: '2027-06-14' });

  assert.deepEqual([row.Performers, row['Checked in, any version']], ['Rita Relief', 'Pavel Performer']);
});
