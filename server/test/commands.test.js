import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client, overHttp } from './support/client.js';
import { runCommand, startCommand } from './support/command.js';
import { temporaryFolder } from './support/database.js';
import { HOUR, openEmptyPlant, refused, SET_UP } from './support/index.js';
import { plantAt } from './support/plant.js';

async function start(t, args, env) {
  const server = await startCommand(args, env);
  t.after(() => server.stop());
  return { ...server, client: new Client(overHttp(server.url)) };
}

function dataFolder(t) {
  const folder = temporaryFolder();
  t.after(folder.remove);
  return ['--data', folder.path];
}

test('serve prints a one-time set-up link, has no stand-in routes, and keeps its plant through a crash', async (t) => {
  const data = dataFolder(t);
  const first = await start(t, ['serve', ...data]);
  const setUp = { ...SET_UP, token: /\/app\/setup\?token=([\w-]+)/.exec(first.output)[1] };

  const { token } = await first.client.post('/setup', setUp);
  await refused(first.client.post('/setup', setUp), 'forbidden');
  for (const path of ['clock', 'faults']) await refused(first.client.post(`/stand-in/${path}`), 'not_found');
  assert.equal((await first.client.send('GET', '/')).headers.location, '/app/');
  await first.stop('SIGKILL');

  const second = await start(t, ['serve', ...data]);
  assert.doesNotMatch(second.output, /setup/);
  assert.equal((await new Client(overHttp(second.url), token).get('/me')).email, SET_UP.email);
  assert.equal(await second.stop(), 0);

  const { code, output } = await runCommand(['demo', '--port', '0', ...data]);
  assert.equal(code, 1);
  assert.match(output, /real plant/);
});

test("an empty demo ignores the real plant's variables and has a clock, and serve refuses its database", async (t) => {
  const data = dataFolder(t);
  const demo = await start(t, ['demo', '--empty', ...data], {
    DATABASE_URL: 'unusable',
    SMTP_URL: 'unusable',
  });
  const plant = await plantAt(demo.url);
  assert.equal((await plant.admin.list('/users')).length, 1);
  assert.equal((await plant.anyone.get('/plant')).timeZone, 'Europe/Warsaw');

  await (await plant.furnish()).active();
  await plant.wait(5 * HOUR);
  assert.equal((await plant.alerts('overtime')).length, 1);
  await demo.stop();

  const { code, output } = await runCommand(['serve', '--port', '0', ...data]);
  assert.equal(code, 1);
  assert.match(output, /belongs to the demo/);
});

test('the demo has permits in every state, and someone to sign in as for every role', async (t) => {
  const plant = await plantAt((await start(t, ['demo'])).url);

  const states = new Set((await plant.admin.list('/permits')).map(({ state }) => state));
  const { demoPeople } = await plant.anyone.get('/plant');

  assert.equal(states.size, 8);
  assert.equal(new Set(demoPeople.flatMap(({ roles }) => roles)).size, 6);
});

test('the stand-in can be told to fail or to answer 409, so many times', async (t) => {
  const { anyone, admin } = await openEmptyPlant(t);
  const statusNow = async () => (await admin.send('GET', '/board')).status;

  await anyone.post('/stand-in/faults', { status: 500, times: 2 });
  assert.deepEqual([await statusNow(), await statusNow(), await statusNow()], [500, 500, 200]);
  await anyone.post('/stand-in/faults', { status: 409 });
  await refused(admin.get('/board'), 'permit_changed');
});
