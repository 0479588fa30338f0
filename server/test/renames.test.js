import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { test } from 'node:test';
import { connect } from '../db/connect.js';
import { appendEvents, headOf } from '../core/audit.js';
import { verifyEvidence } from '../evidence/file.js';
import { openPlant, refusalOf, SET_UP } from './support/index.js';
import { releasedDatabase } from './support/released.js';
import { ServedPlant } from './support/servedPlant.js';

/** A closed permit with a visit that someone else ended, a gas test, and an alert that was dealt with. */
async function closedPermit(plant) {
  const { issuer, authority, safety, performer } = plant;
  const permit = await plant.active({ gasTestRequired: true });
  await refusalOf(performer.checkIn(permit, { mocked: true }));
  const [alert] = await plant.alerts();
  await safety.post(`/alerts/${alert.id}/ack`, { note: 'Rang the crew.' });
  await safety.post(`/alerts/${alert.id}/resolve`);
  await issuer.checkOut(permit.checkIns[0], { reason: 'Left for lunch.' });
  await performer.sign(permit, 'close');
  await authority.sign(permit, 'handback');
  return permit;
}

async function renameEverything(plant, prefix) {
  const { admin, location, type } = plant;
  const paths = {
    ...Object.fromEntries(
      ['issuer', 'authority', 'safety', 'performer'].map((role) => [role, `/users/${plant[role].id}`]),
    ),
    location: `/locations/${location.id}`,
    area: `/areas/${location.areaId}`,
    company: `/companies/${admin.companyId}`,
    type: `/permit-types/${type.id}`,
    plant: '/settings',
  };
  for (const [what, path] of Object.entries(paths)) await admin.patch(path, { name: `${prefix}${what}` });
}

test('renaming rewrites nothing in a closed permit, its entry in lists, the register or its evidence', async (t) => {
  const plant = await openPlant(t);
  const { safety } = plant;
  const permit = await closedPermit(plant);
  async function records() {
    const { content, checkIns, history, signatures, gasTests, alerts } = await safety.read(permit);
    const { export: _event, ...evidence } = await safety.get(`/permits/${permit.id}/evidence`);
    return {
      ...{ content, checkIns, history, signatures, gasTests, alerts, evidence },
      permitList: await safety.list('/permits'),
      alertList: await safety.list('/alerts'),
      register: String(await safety.get('/register.csv')),
    };
  }
  const before = await records();

  for (const prefix of ['Second', 'Third']) {
    await renameEverything(plant, prefix);
    assert.deepEqual(await records(), before);
  }
  assert.equal(before.checkIns[0].outByName, 'Iris Issuer');
  await verifyEvidence(JSON.stringify(await safety.get(`/permits/${permit.id}/evidence`)));
});

test('in a permit that outlasts a rename, each entry has the name of its day', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer, safety } = plant;
  const permit = await plant.active();
  await performer.checkOut(permit.checkIns[0]);
  await admin.patch(`/users/${performer.id}`, { name: 'Pavel Married' });
  await performer.checkIn(permit);

  const { checkIns, history } = await safety.read(permit);
  const { people } = await safety.get(`/permits/${permit.id}/evidence`);

  const both = ['Pavel Performer', 'Pavel Married'];
  const namesIn = (records, field = 'name') => records.map((record) => record[field]);
  assert.deepEqual(namesIn(checkIns), both);
  const arrivals = history.filter(({ type }) => type === 'check_in.added');
  assert.deepEqual([namesIn(arrivals, 'byName'), namesIn(arrivals, 'personName')], [both, both]);
  assert.deepEqual(namesIn(people.filter(({ id }) => id === performer.id)), both);
  assert.deepEqual(namesIn((await safety.get('/muster')).people), ['Pavel Married']);
});

test('search finds a permit, and a person, by every name', async (t) => {
  const plant = await openPlant(t);
  const permit = await closedPermit(plant);
  const crew = [await plant.addPerformer('Noor Other')];
  await plant.draft({ crew, location: await plant.addLocation('Shed'), type: await plant.addType('Other') });
  const found = async (path, q) => (await plant.safety.list(path, { q })).map(({ id }) => id);

  await renameEverything(plant, 'Second');
  await renameEverything(plant, 'Third');
  await plant.admin.patch(`/users/${plant.performer.id}`, { badge: '7' });

  const later = ['performer', 'authority', 'location', 'type'].flatMap((what) => [
    `second${what}`,
    `third${what}`,
  ]);
  for (const q of ['pavel', 'arno', 'pump house', 'general work', ...later])
    assert.deepEqual(await found('/permits', q), [permit.id], q);
  for (const q of ['iris', 'secondissuer', 'thirdissuer', 'example chemicals', 'thirdcompany'])
    assert.equal((await found('/permits', q)).length, 2, q);
  for (const q of ['pavel', 'secondperformer', 'thirdperformer'])
    assert.deepEqual(await found('/users', q), [plant.performer.id], q);
});

test('the register keeps a permit in its area when the location moves to another', async (t) => {
  const plant = await openPlant(t);
  const { admin, location } = plant;
  const closed = await closedPermit(plant);
  const draft = await plant.draft();

  const moved = await admin.patch(`/locations/${location.id}`, { area: 'Utilities' });

  const entriesIn = async ({ areaId }) =>
    String(await admin.get('/register.csv', { areaId })).match(/PTW-[\d-]+|Process|Utilities/g);
  assert.deepEqual(await entriesIn(location), [closed.number, 'Process']);
  assert.deepEqual(await entriesIn(moved), [draft.number, 'Utilities']);
});

/** Renames a record as the first release did. */
async function renameInRelease(db, [table, kind], { id, name }, to) {
  const keys = { searchText: to.toLowerCase(), ...(kind === 'area' && { nameKey: to.toLowerCase() }) };
  await db(table)
    .where({ id })
    .update({ name: to, ...keys });
  const event = { type: `${kind}.changed`, subjectId: id, changes: { name: { from: name, to } } };
  await appendEvents({ db, now: Date.now() }, headOf(await db('plant').first()), [event]);
}

test('an upgrade gives records back the names and the area that the first release had rewritten', async (t) => {
  const file = releasedDatabase(t);
  const db = connect({ file });
  const permit = await db('permits').where({ state: 'closed' }).first();
  const person = await db('users').where({ id: permit.performerIds[0] }).first();
  const area = await db('areas').first();
  await renameInRelease(db, ['users', 'user'], person, 'Zebulon');
  await renameInRelease(db, ['areas', 'area'], area, 'Quarter');
  const other = { id: 'other', name: 'Other', nameKey: 'other', searchText: 'other' };
  await db('areas').insert({ ...other, hazards: '[]', areaAuthorityIds: '[]' });
  await db('locations').update({ areaId: other.id });
  await db.destroy();

  const plant = new ServedPlant(t, { data: dirname(file) });
  await plant.start();
  const admin = await plant.signIn(SET_UP.email, { password: SET_UP.password });

  const finds = async (path, q, { id }) => (await admin.list(path, { q })).some((found) => found.id === id);
  const isInRegisterOf = async ({ id }) =>
    String(await admin.get('/register.csv', { areaId: id })).includes(permit.number);
  assert.equal((await admin.read(permit)).checkIns[0].name, person.name);
  for (const name of [person.name, 'Zebulon'])
    assert.deepEqual(
      [await finds('/permits', name, permit), await finds('/users', name, person)],
      [true, true],
    );
  assert.deepEqual([await isInRegisterOf(area), await isInRegisterOf(other)], [true, false]);
});
