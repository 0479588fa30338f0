import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, iso, MINUTE, openPlant, refused, START } from './support/index.js';

test('a permit goes from draft to closed', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, performer } = plant;

  const permit = await plant.draft();
  assert.equal(permit.state, 'draft');
  assert.equal((await issuer.act('submit', permit)).state, 'pending_signatures');
  assert.equal((await plant.approve(permit)).state, 'approved');
  await performer.startWork(permit);
  assert.equal(await plant.stateOf(permit), 'active');
  await plant.wait(HOUR);
  await performer.sign(permit, 'close');
  assert.equal(await plant.stateOf(permit), 'handback');
  await authority.sign(permit, 'handback');

  const { state, closedAt } = await issuer.read(permit);
  assert.equal(state, 'closed');
  assert.equal(closedAt, iso(START, HOUR));
  assert.deepEqual(await plant.alerts(), []);
});

test('each performer accepts once per version, before checking in', async (t) => {
  const plant = await openPlant(t);
  const mate = await plant.addPerformer('Mina Mate');
  const permit = await plant.approved({ crew: [plant.performer, mate] });
  await plant.performer.startWork(permit);

  await refused(mate.checkIn(permit), 'not_accepted', /Mina Mate/);
  await mate.startWork(permit);
  await refused(mate.sign(permit, 'accept'), 'already_signed');
});

test('signing off needs a note, checks the signer out, and is not waited for from the others', async (t) => {
  const plant = await openPlant(t);
  const { performer, authority } = plant;
  const [mate, third] = [await plant.addPerformer('Mina Mate'), await plant.addPerformer('Theo Third')];
  const permit = await plant.active({ crew: [performer, mate, third] });

  await refused(performer.sign(permit, 'close', { declared: { note: ' ' } }), 'incomplete', /note/);
  await performer.sign(permit, 'close');
  await refused(performer.sign(permit, 'close'), 'already_signed');
  assert.deepEqual(await plant.inside(permit), ['Mina Mate', 'Theo Third']);
  assert.match(await mate.notices(), /leave Pump house/);

  await mate.sign(permit, 'close');
  await authority.sign(permit, 'handback', { declared: { confirmedOut: [third.id] } });
  await refused(third.sign(permit, 'close'), 'wrong_state');
});

test("handback needs everyone confirmed out, and checks them out in the authority's name", async (t) => {
  const plant = await openPlant(t);
  const { performer, authority } = plant;
  const mate = await plant.addPerformer('Mina Mate');
  const permit = await plant.active({ crew: [performer, mate] });
  await plant.safety.sign(permit, 'close');
  const handBack = (confirmedOut) => authority.sign(permit, 'handback', { declared: { confirmedOut } });

  await refused(handBack([]), 'people_present', /Pavel Performer/);
  await refused(handBack([performer.id]), 'people_present', /Mina Mate/);
  assert.equal((await plant.inside(permit)).length, 2);

  await handBack([performer.id, mate.id]);
  const { checkIns } = await authority.read(permit);
  assert.deepEqual(
    checkIns.map(({ outByName }) => outByName),
    [authority.name, authority.name],
  );
  assert.deepEqual(await plant.inside(permit), []);
});

test('stopping or refusing work takes a reason', async (t) => {
  const plant = await openPlant(t);
  const [pending, active] = [await plant.submitted(), await plant.active()];

  await refused(plant.issuer.act('suspend', active, ' '), 'malformed', /Reason/);
  for (const action of ['reject', 'cancel', 'new-version']) {
    await refused(plant.issuer.post(`/permits/${pending.id}/${action}`), 'malformed', /Reason/);
  }
});

test('a suspension tells the crew to leave, and leaves them checked in until they do', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();

  const suspended = await plant.issuer.act('suspend', permit, 'Crane overhead.');

  assert.equal(suspended.stateReason, 'Crane overhead.');
  assert.deepEqual(await plant.inside(permit), ['Pavel Performer']);
  const urgent = (await plant.performer.inbox()).notices.find((notice) => notice.urgent);
  assert.match(urgent.message, /Stop work, leave Pump house.*Crane overhead/);
});

test('the next shift may suspend, resume and revise, and the reviser becomes the issuer', async (t) => {
  const plant = await openPlant(t);
  const night = await plant.addPerson('Nico Night', ['issuer']);
  const permit = await plant.active();

  await night.act('suspend', permit);
  assert.equal((await night.act('resume', permit)).state, 'active');
  await night.act('suspend', permit);
  assert.equal((await night.act('new-version', permit)).issuerId, night.id);

  await night.act('submit', permit);
  await refused(plant.issuer.sign(permit, 'issue'), 'forbidden');
  await night.sign(permit, 'issue');
});

test('what a safety officer suspended, only a safety officer resumes', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.active();
  await plant.safety.act('suspend', permit);

  await refused(plant.issuer.act('resume', permit), 'forbidden', /safety officer/);
  assert.equal((await plant.safety.act('resume', permit)).state, 'active');

  await plant.issuer.act('suspend', permit);
  assert.equal((await plant.issuer.act('resume', permit)).state, 'active');
});

test('no run of new versions or rejections gets round a safety officer who suspended the work', async (t) => {
  const plant = await openPlant(t);
  const { issuer, authority, safety } = plant;
  const permit = await plant.active();
  await safety.act('suspend', permit);

  await issuer.act('new-version', permit);
  await issuer.act('submit', permit);
  await authority.act('reject', permit);
  await issuer.sign(permit, 'close');
  await authority.act('reject', permit);
  await issuer.act('submit', permit);
  await issuer.sign(permit, 'issue');
  await authority.sign(permit, 'area');
  assert.equal(await plant.stateOf(permit), 'pending_signatures');

  await safety.sign(permit, 'safety');
  assert.equal(await plant.stateOf(permit), 'approved');
});

test('a rejection gives a draft with the same number, the next version and the reason', async (t) => {
  const plant = await openPlant(t);
  const permit = await plant.submitted();
  await plant.issuer.sign(permit, 'issue');

  const draft = await plant.authority.act('reject', permit, 'The line is not drained.');

  const { state, number, version, signatures, stateReason } = draft;
  assert.deepEqual(
    { state, number, version, signatures, stateReason },
    {
      state: 'draft',
      number: permit.number,
      version: 2,
      signatures: [],
      stateReason: 'The line is not drained.',
    },
  );
  assert.match(await plant.issuer.notices(), /rejected.*not drained/);
});

test('a performer who has yet to accept may reject running work, which stops it', async (t) => {
  const plant = await openPlant(t);
  const mate = await plant.addPerformer('Mina Mate');
  const permit = await plant.approved({ crew: [plant.performer, mate] });
  await plant.performer.startWork(permit);

  assert.equal((await mate.act('reject', permit, 'No blind is fitted.')).state, 'draft');

  assert.match(await plant.performer.notices(), /Stop work.*No blind/);
  assert.equal((await mate.boardRow(plant.location)).status, 'suspended');
});

test('earlier versions stay readable with their signatures, and the next signers see what changed', async (t) => {
  const plant = await openPlant(t);
  const first = await plant.approved();

  await plant.issuer.act('new-version', first);
  await plant.issuer.edit(first, { description: 'Replace the whole pump.' });
  await plant.issuer.act('submit', first);

  const { signatures, versions, changes, contentHash } = await plant.authority.read(first);
  assert.deepEqual(signatures, []);
  assert.notEqual(contentHash, first.contentHash);
  assert.deepEqual(versions[0].content, first.content);
  assert.equal(versions[0].signatures.length, 2);
  assert.deepEqual(changes, [
    { field: 'description', from: 'Replace the seal.', to: 'Replace the whole pump.' },
  ]);
});

test('work is extended by a new version, under which everyone accepts and checks in again', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const permit = await plant.active();

  await refused(issuer.act('new-version', permit), 'wrong_state', /Suspend it first/);
  await issuer.act('suspend', permit);
  await issuer.act('new-version', permit);
  await issuer.edit(permit, { plannedEnd: iso(START, 8 * HOUR) });
  assert.equal((await plant.approve(await issuer.act('submit', permit))).state, 'approved');

  await refused(performer.checkIn(permit), 'not_accepted');
  await performer.startWork(permit);
  const { state, checkIns } = await issuer.read(permit);
  assert.equal(state, 'active');
  assert.deepEqual(
    checkIns.map(({ version, outAt }) => [version, outAt]),
    [
      [1, START],
      [2, null],
    ],
  );
  await plant.wait(5 * HOUR);
  assert.deepEqual(await plant.alerts(), []);
});

test('once work has started the location is fixed, and the permit stays on the board uncancelled', async (t) => {
  const plant = await openPlant(t);
  const { issuer } = plant;
  const elsewhere = await plant.addLocation('Dock');
  const permit = await plant.active();
  await plant.performer.checkOut(permit.checkIns[0]);
  await issuer.act('suspend', permit);
  await issuer.act('new-version', permit);

  await refused(issuer.edit(permit, { locationId: elsewhere.id }), 'work_started');
  await refused(issuer.act('cancel', permit), 'work_started');
  const { status, permits } = await issuer.boardRow(plant.location);
  assert.equal(status, 'suspended');
  assert.equal(permits[0].number, permit.number);
});

test('closing from an unapproved version closes the last approved content', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const relief = await plant.addPerformer('Rita Relief');
  const first = await plant.active();
  await issuer.act('suspend', first);
  await issuer.act('new-version', first);
  const draft = await issuer.edit(first, { description: 'Never approved.', performerIds: [relief.id] });

  await refused(relief.sign(first, 'close'), 'forbidden');
  await performer.sign(first, 'close', { contentHash: draft.approvedContentHash });
  await plant.authority.sign(first, 'handback');

  const closed = await issuer.read(first);
  assert.equal(closed.state, 'closed');
  assert.deepEqual(closed.content, first.content);
  assert.deepEqual([closed.description, closed.performerIds], [first.description, [performer.id]]);
  assert.deepEqual(
    closed.signatures.map(({ contentHash }) => contentHash),
    Array(5).fill(first.contentHash),
  );
  assert.equal(closed.versions[0].content.description, 'Never approved.');
});

test('from the planned end on there is no submit, approval, check-in or resume', async (t) => {
  const plant = await openPlant(t);
  const { issuer, performer } = plant;
  const [draft, pending, accepted] = [await plant.draft(), await plant.submitted(), await plant.accepted()];
  const suspended = await issuer.act('suspend', await plant.active());

  await plant.setClock(iso(pending.plannedEnd, -1));
  await issuer.sign(pending, 'issue');
  await plant.setClock(pending.plannedEnd);

  await refused(issuer.act('submit', draft), 'lapsed');
  await refused(plant.authority.sign(pending, 'area'), 'lapsed');
  await refused(performer.checkIn(accepted), 'lapsed');
  await refused(issuer.act('resume', suspended), 'lapsed');
});

test('no timer cancels or closes a lapsed permit, or checks anybody out', async (t) => {
  const plant = await openPlant(t);
  const [approved, active] = [await plant.approved(), await plant.active()];

  await plant.wait(20 * DAY + MINUTE);

  for (const { id, state } of [approved, active]) {
    const later = await plant.issuer.read({ id });
    assert.deepEqual([later.state, later.lapsed], [state, true]);
  }
  assert.deepEqual(await plant.inside(active), ['Pavel Performer']);
  await plant.performer.sign(active, 'close');
  await plant.authority.sign(active, 'handback');
});
