import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { Client, overHttp } from '../support/client.js';
import { freshDatabase } from '../support/database.js';
import { iso, refusalOf, refused } from '../support/index.js';
import { openPostOffice } from '../support/postOffice.js';
import { eventually, ServedPlant, succeeds } from '../support/servedPlant.js';

// Longer than a sweep and a round of mail together.
const TIME_FOR_A_DOUBLE_MS = 5000;

test('two processes on one database behave as one', async (t) => {
  const [database, office] = [await freshDatabase(), await openPostOffice(t)];
  const plant = new ServedPlant(t, { env: { DATABASE_URL: database.url, SMTP_URL: office.url } });
  t.after(database.drop);

  // Both meet an empty database at once, and only the set-up link that was printed last is good.
  const servers = await Promise.all([plant.start(), plant.start()]);
  for (plant.server of servers) await refusalOf(plant.setUp());
  await plant.furnish();
  const atEach = (person) => servers.map(({ url }) => new Client(overHttp(url), person?.token));

  await t.test("a cursor from one gets the other's change as a delta", async () => {
    const [one, other] = atEach(plant.issuer);
    const { cursor } = await one.get('/board');
    const location = await plant.addLocation('Tank');

    for (const client of [one, other]) {
      const { full, locations } = await client.get('/board', { since: cursor });
      assert.deepEqual([full, locations.map(({ id }) => id)], [false, [location.id]]);
    }
  });

  await t.test('a session that ends at one is refused by the other at once', async () => {
    const [one, other] = atEach(await plant.addPerformer('Lena Leaver'));
    await other.get('/me');
    await one.post('/auth/sign-out');
    await refused(other.get('/me'), 'not_signed_in');
  });

  await t.test('tries at signing in are counted together', async () => {
    const guess = (client) =>
      client.send('POST', '/auth/verify', { email: 'nobody@example.com', password: 'a bad guess' });
    const answers = await Promise.all(Array.from({ length: 8 }, () => atEach().map(guess)).flat());
    assert.equal(answers.filter(({ status }) => status === 401).length, 10);
    assert.equal(answers.filter(({ status }) => status === 429).length, 6);
  });

  await t.test('no permit number is given twice or left out', async () => {
    const fields = await plant.permitFields();
    const drafting = Array.from({ length: 15 }, () =>
      atEach(plant.issuer).map((one) => one.post('/permits', fields)),
    );
    const numbers = (await Promise.all(drafting.flat())).map(({ number }) => Number(number.slice(-4)));
    assert.deepEqual(
      numbers.sort((a, b) => a - b),
      Array.from({ length: 30 }, (_, index) => index + 1),
    );
  });

  await t.test('an alert that comes due by the clock is raised once and mailed once', async () => {
    await plant.active({ plannedEnd: iso(Date.now(), 12_000) });
    const mailed = () =>
      office.received.filter(
        ({ recipients, text }) => recipients.includes(plant.safety.email) && /overtime/.test(text),
      );

    await eventually(() => mailed().length > 0);
    await delay(TIME_FOR_A_DOUBLE_MS);

    assert.deepEqual(
      (await plant.alerts()).map(({ kind, count }) => [kind, count]),
      [['overtime', 1]],
    );
    assert.equal(mailed().length, 1);
    await succeeds(['verify'], plant.env);
  });
});
