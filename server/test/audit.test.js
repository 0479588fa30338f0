import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPlant, refused } from './support/index.js';
import { hashOf } from './support/signing.js';

const eventsOf = async (plant) => (await plant.rowsOf('events')).sort((a, b) => a.seq - b.seq);

test('each event holds the hash of the one before, also when writes come at once or are refused', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  await refused(plant.performer.checkIn(permit, { metresAway: 400 }), 'too_far');
  await Promise.all([plant.draft(), plant.draft(), plant.issuer.act('suspend', permit)]);

  let previous = { seq: 0, hash: '0'.repeat(64) };
  for (const { hash, ...event } of await eventsOf(plant)) {
    assert.deepEqual([event.seq, event.previousHash, hash], [previous.seq + 1, previous.hash, hashOf(event)]);
    previous = { seq: event.seq, hash };
  }
  assert.ok(previous.seq > 20);
});

test("every step of a permit's life is an event with its actor", async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, performer } = plant;
  const permit = await plant.active();
  await performer.sign(permit, 'close');
  await authority.sign(permit, 'handback');

  const events = (await eventsOf(plant)).filter(({ permitId }) => permitId === permit.id);

  const by = ({ id }, ...types) => types.map((type) => [type, id]);
  assert.deepEqual(
    events.map(({ type, actorId }) => [type, actorId]),
    [
      ...by(issuer, 'permit.drafted', 'permit.submitted', 'signature.added'),
      ...by(authority, 'signature.added', 'permit.approved'),
      ...by(performer, 'signature.added', 'check_in.added', 'permit.started'),
      ...by(performer, 'signature.added', 'check_in.ended', 'permit.handed_back'),
      ...by(authority, 'signature.added', 'permit.closed'),
    ],
  );
});

test('a change of roles is in the trail, and one that was refused is not', async (t) => {
  const plant = await openPlant(t);
  const { admin, performer } = plant;

  await admin.patch(`/users/${performer.id}`, { roles: ['issuer'] });
  await refused(admin.patch(`/users/${admin.id}`, { roles: [] }), 'last_administrator');

  const { actorId, subjectId, data } = (await eventsOf(plant)).at(-1);
  assert.deepEqual([actorId, subjectId], [admin.id, performer.id]);
  assert.deepEqual(data.changes.roles, { from: ['performer'], to: ['issuer'] });
});

test('the database itself refuses to change or remove an event', async (t) => {
  const { core } = await openPlant(t);

  for (const tamper of [(events) => events.update({ type: 'x' }), (events) => events.delete()]) {
    await assert.rejects(
      core.write(null, ({ db }) => tamper(db('events'))),
      /cannot be changed or removed/,
    );
  }
});
