import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { verifyPlant } from '../evidence/verifyPlant.js';
import { openPlant, refusalOf } from './support/index.js';

const ROUNDS = 6;

/** Starts two calls together, with the first place going to each in turn, and gives their refusals' codes. */
async function race(round, ...calls) {
  const refusals = await Promise.all(
    calls.map(async (call, index) => {
      if (index === round % 2) await nextTurn();
      return refusalOf(call());
    }),
  );
  return refusals.map((refusal) => refusal?.code ?? 'done');
}

const checkRecords = (plant) => plant.core.read(null, ({ db }) => verifyPlant(db));

test('two authorities who give the last signature at once approve the permit once', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const signers = [plant.authority, await plant.addPerson('Aiko Authority', ['area_authority'])];
  const location = await plant.addLocation('Tank', { areaAuthorityIds: signers.map(({ id }) => id) });

  for (let round = 0; round < ROUNDS; round++) {
    const permit = await plant.submitted({ location });
    await plant.issuer.sign(permit, 'issue');
    const requests = await Promise.all(signers.map((signer) => signer.signatureRequest(permit, 'area')));

    const outcomes = await race(
      round,
      ...signers.map((signer, at) => () => signer.sendSignature(permit, requests[at])),
    );

    const { state, signatures, history } = await plant.issuer.read(permit);
    assert.equal(outcomes.filter((outcome) => outcome === 'done').length, 1);
    assert.deepEqual([state, signatures.length], ['approved', 2]);
    assert.equal(history.filter(({ type }) => type === 'permit.approved').length, 1);
  }
  await checkRecords(plant);
});

test('a check-in that meets a suspension is either in and told to leave, or refused', async (t) => {
  const plant = await openPlant(t, { lasting: true });

  for (let round = 0; round < ROUNDS; round++) {
    const late = await plant.addPerformer('Lena Late');
    const permit = await plant.accepted({ crew: [plant.performer, late] });
    await plant.performer.checkIn(permit);
    const request = await late.checkInRequest(permit);

    const [checkIn, suspension] = await race(
      round,
      () => late.post('/checkins', request),
      () => plant.safety.act('suspend', permit),
    );

    assert.deepEqual([suspension, await plant.stateOf(permit)], ['done', 'suspended']);
    assert.equal(checkIn, (await plant.inside(permit)).includes(late.name) ? 'done' : 'permit_changed');
    assert.match(await late.notices(), /suspended/);
  }
  await checkRecords(plant);
});

test('twenty people who enter a space for two at once are all counted, under one alert', async (t) => {
  const plant = await openPlant(t, { lasting: true });
  const location = await plant.addLocation('Tank', { maxPersons: 2 });
  const crew = [];
  while (crew.length < 20) crew.push(await plant.addPerformer(`Worker ${crew.length}`));
  const permit = await plant.accepted({ location, crew });

  await Promise.all(crew.map((person) => person.checkIn(permit, { seen: permit })));

  assert.equal((await plant.issuer.boardRow(location)).permits[0].headcount, 20);
  const [alert, ...others] = await plant.alerts();
  assert.deepEqual([alert.kind, others], ['over_capacity', []]);
  assert.match(alert.message, /at Tank, where the limit is 2/);
  await checkRecords(plant);
});
