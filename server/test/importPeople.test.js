import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant, refused } from './support/index.js';
import { csv, formatted, outcomeOf, preview, store, xlsx } from './support/sheets.js';

const HEADINGS = 'name,email,company,badge,roles,qualification,valid until';

const CREW = csv(
  HEADINGS,
  'Олена Приклад,olena@example.com,Example Rigging,0071,performer|contractor supervisor,rigging,2030-05-20',
  'Олена Приклад,olena@example.com,Example Rigging,0071,,first aid,2030-01-02',
  'Nguyễn Mẫu,,Example Rigging,0072,,rigging,2030-05-20',
);

async function plantWithRiggers(t) {
  const plant = await openPlant(t);
  const riggers = await plant.addContractor('Example Rigging');
  const personCalled = async (q) => (await plant.admin.list('/users', { q }))[0];
  return { plant, admin: plant.admin, riggers, personCalled };
}

const heldBy = ({ qualifications }) =>
  qualifications.map(({ kind, validUntil, status }) => `${kind} ${validUntil} ${status}`).sort();

test('a person on several rows is one person, and what an administrator imports is verified', async (t) => {
  const { admin, personCalled } = await plantWithRiggers(t);
  const report = await store(admin, 'people', CREW);

  assert.deepEqual([...outcomeOf(report), report.qualifications], [2, 0, 0, 3]);
  assert.deepEqual(heldBy(await personCalled('olena')), [
    'first aid 2030-01-02 verified',
    'rigging 2030-05-20 verified',
  ]);
  const { email, badge, roles } = await personCalled('nguyen');
  assert.deepEqual({ email, badge, roles }, { email: null, badge: '0072', roles: ['performer'] });
});

test('a second import changes nothing, however it is typed, and brings back no withdrawn qualification', async (t) => {
  const { plant, admin, personCalled } = await plantWithRiggers(t);
  await store(admin, 'people', CREW);
  const [rigging] = await admin.list('/qualifications', { userId: (await personCalled('nguyen')).id });
  await admin.patch(`/qualifications/${rigging.id}`, { archived: true });
  const events = await plant.rowsOf('events');

  const typed = csv(
    'First name;Last name;E-Mail;COMPANY;Badge no.;Role;Qualification;Expiry date',
    'Олена ;Приклад;Olena@Example.com;EXAMPLE  RIGGING;0071;Contractor Supervisor, Performer;First Aid;2.1.2030',
    'Nguyễn;Mẫu;;example rigging;0072;;Rigging;20 May 2030',
  );
  for (const file of [CREW, typed])
    assert.deepEqual(outcomeOf(await store(admin, 'people', file)), [0, 0, 2]);
  assert.deepEqual(await plant.rowsOf('events'), events);
});

test('a badge finds someone who now has an e-mail address, and an empty cell clears nothing', async (t) => {
  const { admin, riggers, personCalled } = await plantWithRiggers(t);
  await store(admin, 'people', CREW);
  const file = csv(
    'name,email,badge,roles',
    'Nguyễn Mẫu,mau@example.com,0072,',
    'Олена Приклад,olena@example.com,,',
  );

  assert.deepEqual(outcomeOf(await store(admin, 'people', file, { companyId: riggers.id })), [0, 1, 1]);
  assert.equal((await personCalled('nguyen')).email, 'mau@example.com');
  assert.equal((await personCalled('olena')).badge, '0071');
});

test('rows that would mix people up, or give too much, are refused by number', async (t) => {
  const { plant, admin } = await plantWithRiggers(t);
  await store(admin, 'people', CREW);
  const rows = [
    ['No Key,,Example Rigging,,,,', /e-mail address or a badge/],
    ['Al Other,al@example.com,Example Rigging,0071,,,', /belongs to Олена Приклад/],
    ['Nguyễn Mẫu,,Example Rigging,72,,,', /without its leading zeros/],
    ['Bo Boss,,Example Rigging,9,issuer,,', /can hold only these roles/],
    ['Cy Lost,,Nobody Ltd,9,,,', /no company called "Nobody Ltd"/],
    ['Di Half,,Example Rigging,9,,rigging,', /Give both/],
    [`Iris Issuer,${plant.issuer.email},Example Rigging,,,,`, /moves nobody between companies/],
    [`${admin.name},${admin.email},,,performer,,`, /take away the role/],
    [`${admin.name},${admin.email},,,,rigging,2030-01-01`, /their own qualification/],
    ['Ed Other,,Example Rigging,10,,,', /Row 2 has the same e-mail address or badge/],
  ];
  const file = csv(HEADINGS, 'Ed First,,Example Rigging,10,,,', ...rows.map(([line]) => line));
  const { errors } = await preview(admin, 'people', file);

  assert.deepEqual(
    errors.map(({ row }) => row),
    rows.map((_, index) => index + 3),
  );
  errors.forEach(({ message }, index) => assert.match(message, rows[index][1]));
});

test("a supervisor's people join their own company, and their qualifications wait for review", async (t) => {
  const { riggers, personCalled } = await plantWithRiggers(t);
  await store(riggers.supervisor, 'people', csv(HEADINGS, 'Fay New,,,5,,rigging,2030-05-20'));

  const fay = await personCalled('fay');
  assert.equal(fay.companyId, riggers.id);
  assert.deepEqual(heldBy(fay), ['rigging 2030-05-20 pending']);
});

test('a supervisor learns nothing of another company, and cannot touch its people', async (t) => {
  const { plant, riggers } = await plantWithRiggers(t);
  const rival = await plant.addContractor('Rival Scaffolds');
  const file = csv(HEADINGS, 'A,,Rival Scaffolds,1,,,', 'B,,Unheard Of,2,,,', `C,${rival.worker.email},,,,,`);
  const report = await store(riggers.supervisor, 'people', file, { skipInvalid: true });

  assert.deepEqual([report.created, report.updated, report.errors.length], [0, 0, 3]);
  assert.equal(report.errors[0].message, report.errors[1].message);
  assert.doesNotMatch(JSON.stringify(report), new RegExp(`Rival|${rival.worker.name}`));
  await refused(preview(riggers.supervisor, 'people', file, { companyId: rival.id }), 'not_found');
  await refused(preview(riggers.worker, 'people', file), 'forbidden');
});

test('day and month are never guessed, but the column or the user can settle them', async (t) => {
  const { admin, riggers } = await plantWithRiggers(t);
  const read = (days, options) =>
    preview(admin, 'people', csv(HEADINGS, ...days.map((day) => `Gus,,,1,,rigging,${day}`)), {
      companyId: riggers.id,
      ...options,
    });
  const firstDate = async (...call) => (await read(...call)).changes[0].details[3];

  const { errors, needs } = await read(['02/03/2030']);
  assert.match(errors[0].message, /day and month can't be told apart/);
  assert.equal(needs, 'dateOrder');
  assert.equal((await read(['02/03/2030', '25/03/2030', '03/25/2030'])).errors.length, 1);
  assert.equal(await firstDate(['02/03/2030', '25/03/2030']), 'rigging until 2030-03-02');
  assert.equal(await firstDate(['02/03/2030', '3/25/2030']), 'rigging until 2030-02-03');
  assert.equal(await firstDate(['02/03/2030'], { dateOrder: 'month-first' }), 'rigging until 2030-02-03');

  const faulty = await read(['20/05/30', '47623', '31.02.2030']);
  assert.match(
    faulty.errors.map(({ message }) => message).join('\n'),
    /four digits.*\n.*count of days.*\n.*must be a date/,
  );
});

test("a workbook's date and number cells read like their text", async (t) => {
  const { admin, personCalled } = await plantWithRiggers(t);
  const day = formatted(new Date('2030-02-03'), 'mm/dd/yyyy');
  await store(
    admin,
    'people',
    await xlsx({
      rows: [HEADINGS.split(','), ['Hal Cell', null, 'Example Rigging', 815, null, 'rigging', day]],
    }),
  );

  const hal = await personCalled('hal cell');
  assert.deepEqual([hal.badge, ...heldBy(hal)], ['815', 'rigging 2030-02-03 verified']);
});

test('a badge or a mailbox under a new name is refused, so nobody inherits a qualification', async (t) => {
  const { admin, riggers, personCalled } = await plantWithRiggers(t);
  await store(admin, 'people', CREW);
  const imported = async (person, row) =>
    outcomeOf(await store(person, 'people', csv('name,email,badge', row), { companyId: riggers.id }));

  for (const person of [admin, riggers.supervisor]) {
    for (const row of ['New Man,,0072', 'New Man,new@example.com,0072'])
      assert.match((await imported(person, row))[3], /badge "0072" belongs to Nguyễn Mẫu/);
    for (const row of ['New Man,olena@example.com,', 'Олена Зразок,olena@example.com,0071'])
      assert.match((await imported(person, row))[3], /address belongs to Олена Приклад/);
  }
  assert.equal(await personCalled('new man'), undefined);
});

test('a name that differs only in accents or case stays as it is stored, also on a permit', async (t) => {
  const { plant, admin, riggers, personCalled } = await plantWithRiggers(t);
  await store(admin, 'people', CREW);
  await plant.draft({ crew: [await personCalled('nguyen')] });
  const file = csv('name,badge,phone', 'Nguyen Mau,0072,600100200', 'NGUYỄN MẪU,0072,');

  assert.deepEqual(outcomeOf(await store(riggers.supervisor, 'people', file)), [0, 1, 0]);
  assert.deepEqual(outcomeOf(await store(admin, 'people', file, { companyId: riggers.id })), [0, 0, 1]);
  const stored = await personCalled('nguyen');
  assert.deepEqual([stored.name, ...heldBy(stored)], ['Nguyễn Mẫu', 'rigging 2030-05-20 verified']);
});

test('a row cannot take the role from a location’s only authority, counting the rows before it', async (t) => {
  const plant = await openPlant(t);
  const { admin, authority, location } = plant;
  const deputy = await plant.addPerson('Dana Deputy', ['area_authority']);
  const demote = async (...people) =>
    outcomeOf(
      await preview(
        admin,
        'people',
        csv('name,email,roles', ...people.map(({ name, email }) => `${name},${email},performer`)),
      ),
    );

  assert.match((await demote(authority))[3], /^2: .*only area authority at Pump house\./);
  await admin.patch(`/locations/${location.id}`, { areaAuthorityIds: [authority.id, deputy.id] });
  assert.deepEqual(await demote(authority), [0, 1, 0]);
  assert.match((await demote(authority, deputy))[3], /^3: .*only area authority/);
});

test('a badge that regains its zeros stays the same person', async (t) => {
  const { admin, riggers } = await plantWithRiggers(t);
  const add = (badge) =>
    store(admin, 'people', csv('name,badge', `Ivo Example,${badge}`), { companyId: riggers.id });
  await add('77');
  assert.deepEqual(outcomeOf(await add('0077')), [0, 1, 0]);
});

test('a training matrix has a column for each known kind, and only words say that one never expires', async (t) => {
  const { plant, admin, riggers, personCalled } = await plantWithRiggers(t);
  await plant.addType('Rescue', { requiredQualIds: ['rigging', 'first aid (basic)', 'mobile (crane)'] });
  const rows = [
    ['Name', 'Badge', 'RIGGING', 'Site induction (valid until)', 'First aid (advanced)', 'Mobile (crane)'],
    ['Tess Template', 'M-1', '2031-03-14', 'No expiry', '2031-01-01', null],
    ['Uwe Unreal', 'M-2', '-', '31.01.2031', null, '2030-11-30'],
  ];
  const storeFile = (file) => store(admin, 'people', file, { companyId: riggers.id });
  const report = await storeFile(await xlsx({ rows }));

  assert.deepEqual([...outcomeOf(report), ...report.ignoredColumns], [2, 0, 0, 'First aid (advanced)']);
  assert.deepEqual(heldBy(await personCalled('tess')), [
    'rigging 2031-03-14 verified',
    'site induction null verified',
  ]);
  const uwe = await personCalled('uwe');
  assert.deepEqual(
    [uwe.phone, ...heldBy(uwe)],
    [null, 'mobile (crane) 2030-11-30 verified', 'site induction 2031-01-31 verified'],
  );
  assert.deepEqual(outcomeOf(await storeFile(csv(...rows))), [0, 0, 2]);

  const listed = (until) =>
    storeFile(csv('name,badge,qualification,valid until', `Uwe Unreal,M-2,rigging,${until}`));
  for (const empty of ['', '-']) assert.match((await listed(empty)).errors[0].message, /write "no expiry"/);
  assert.deepEqual((await listed('never')).changes[0].details, ['rigging, no expiry']);
  assert.match(
    (await storeFile(csv('name,badge,rigging', 'Uwe Unreal,M-2,yes'))).errors[0].message,
    /must be a date/,
  );
});
