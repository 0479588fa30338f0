import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesOf, openPlant, refused } from './support/index.js';

test('renaming an area alarms nobody, while moving to another still does', async (t) => {
  const plant = await openPlant(t);
  const { admin, issuer, location } = plant;
  const permit = await plant.active();

  for (const name of ['Synthesis', 'Synthesis 1']) await admin.patch(`/areas/${location.areaId}`, { name });

  assert.doesNotMatch(await issuer.notices(), /still safe/);
  assert.deepEqual((await issuer.read(permit)).placeChanges, []);
  assert.equal((await issuer.boardRow(location)).area, 'Synthesis 1');

  await admin.patch(`/locations/${location.id}`, { area: 'Utilities' });

  assert.match(await issuer.notices(), /now in Utilities, not Synthesis 1.*still safe/);
  assert.match((await issuer.read(permit)).placeChanges.join(), /now in Utilities, not Process/);
});

test('an empty area can be archived, and comes back when a location names it', async (t) => {
  const plant = await openPlant(t);
  const { admin, safety } = plant;
  const shed = await plant.addLocation('Shed', { area: 'Yard' });
  const yard = `/areas/${shed.areaId}`;
  const listed = async (query) => namesOf(await admin.list('/areas', query));

  await refused(admin.patch(yard, { archived: true }), 'in_use', /Shed/);
  await admin.patch(`/locations/${shed.id}`, { archived: true });
  await safety.post(`${yard}/stop`, { reason: 'A leak.' });
  await refused(admin.patch(yard, { archived: true }), 'in_use', /all-clear/);
  await safety.post(`${yard}/all-clear`, { reason: 'Mended.' });
  await admin.patch(yard, { archived: true });
  assert.deepEqual([await listed(), await listed({ archived: true })], [['Process'], ['Yard']]);

  await safety.post('/plant/stop', { reason: 'A storm.' });
  await admin.patch(`/locations/${shed.id}`, { archived: false });

  assert.deepEqual(await listed(), ['Process', 'Yard']);
  assert.ok((await admin.get(yard)).stop);
});
