import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { Refused } from '../support/client.js';
import { servePlant, succeeds } from '../support/servedPlant.js';

const ROUNDS = 50;

test(`${ROUNDS} kills in the middle of signing and checking in lose nothing that was acknowledged`, async (t) => {
  const plant = await servePlant(t);
  const crew = [
    plant.performer,
    await plant.addPerformer('Petra Performer'),
    await plant.addPerformer('Piet Performer'),
  ];
  for (const person of [plant.issuer, plant.authority, ...crew]) await person.enrol();
  const acknowledged = new Map();
  const unanswered = [];
  let onAnswer;

  async function send(permit, call) {
    unanswered.push({ permit, call });
    const { id } = await call();
    unanswered.splice(
      unanswered.findIndex((sent) => sent.call === call),
      1,
    );
    acknowledged.set(permit.id, [...(acknowledged.get(permit.id) ?? []), id]);
    onAnswer();
  }

  async function sign(person, permit, step) {
    const request = await person.signatureRequest(permit, step, { seen: permit });
    await send(permit, () => person.sendSignature(permit, request));
  }

  async function workUntilKilled(performer) {
    for (;;) {
      const permit = await plant.submitted({ crew: [performer] });
      await sign(plant.issuer, permit, 'issue');
      await sign(plant.authority, permit, 'area');
      await sign(performer, permit, 'accept');
      const request = await performer.checkInRequest(permit, { seen: permit });
      await send(permit, () => performer.post('/checkins', request));
    }
  }

  let cutOff = 0;
  for (let round = 0; round < ROUNDS; round++) {
    let answersLeft = 1 + (round % 13);
    const busy = new Promise((resolve) => (onAnswer = () => --answersLeft === 0 && resolve()));
    const working = Promise.all(
      crew.map((performer) =>
        workUntilKilled(performer).catch((error) => assert.ok(!(error instanceof Refused), error)),
      ),
    );
    await Promise.race([busy, working]);
    await delay((round * 7) % 20);
    await plant.server.stop('SIGKILL');
    await working;
    await plant.start();

    // As a phone's queue does, whether or not the first copy was stored.
    cutOff += unanswered.length;
    for (const { permit, call } of unanswered.splice(0)) await send(permit, call);
  }

  for (const [id, ids] of acknowledged) {
    const { signatures, checkIns } = await plant.issuer.read({ id });
    assert.deepEqual([...signatures, ...checkIns].map((record) => record.id).sort(), ids.sort());
  }
  assert.ok(cutOff > 0, 'No kill met a request.');
  await succeeds(['verify', '--data', plant.data]);
  t.diagnostic(`${[...acknowledged.values()].flat().length} acknowledged, ${cutOff} cut off and sent again`);
});
