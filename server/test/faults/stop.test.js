import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { eventually, servePlant } from '../support/servedPlant.js';

/** A check-in whose headers the server has read, and whose body is yet to come. */
async function beginCheckIn({ server, performer }) {
  const call = request(`${server.url}/checkins`, {
    method: 'POST',
    headers: { authorization: `Bearer ${performer.token}`, expect: '100-continue' },
  });
  await once(call, 'continue');
  return call;
}

test('SIGTERM finishes a request under way, and does not wait for ever on one that has stalled', async (t) => {
  const plant = await servePlant(t);
  const permit = await plant.accepted();
  const body = JSON.stringify(await plant.performer.checkInRequest(permit));
  const [slow, stalled] = [await beginCheckIn(plant), await beginCheckIn(plant)];
  const cutOff = once(stalled, 'error');

  const exited = plant.server.stop('SIGTERM');
  await eventually(() =>
    plant.anyone.get('/health').then(
      () => false,
      () => true,
    ),
  );
  const [answer] = await once(slow.end(body), 'response');

  assert.equal(answer.resume().statusCode, 201);
  assert.equal(await exited, 0);
  await cutOff;
  await plant.start();
  assert.deepEqual(await plant.inside(permit), ['Pavel Performer']);
});
