import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { postgresProgram, startCluster } from '../../../scripts/postgres.js';
import { refusalOf } from '../support/index.js';
import { eventually, fails, folderFor, servePlant, succeeds } from '../support/servedPlant.js';

const cluster = await startCluster();
const urlWith = (parts) => Object.assign(new URL(cluster.url), parts).href;
const run = (name, ...args) => execFileSync(postgresProgram(name), args);

function newDatabase(name) {
  run('createdb', `--maintenance-db=${cluster.url}`, name);
  return { DATABASE_URL: urlWith({ pathname: name }) };
}

test('the server says when its database is away, and goes on when it is back', async (t) => {
  const plant = await servePlant(t, { env: newDatabase('crashing') });
  const permit = await plant.accepted();
  const request = await plant.performer.checkInRequest(permit);
  const fields = await plant.permitFields();
  const { cursor } = await plant.issuer.get('/board');
  const writes = Array.from({ length: 40 }, () => plant.issuer.send('POST', '/permits', fields));
  await Promise.race(writes);

  cluster.crash();
  const answers = await Promise.all(writes);
  for (const { status } of answers) assert.ok([201, 503].includes(status), plant.server.log());
  for (const call of [() => plant.anyone.get('/health'), () => plant.performer.post('/checkins', request)]) {
    const { status, code } = await refusalOf(call());
    assert.deepEqual([status, code], [503, 'unavailable']);
  }

  cluster.start();
  await eventually(async () => (await plant.anyone.send('GET', '/health')).status === 200);
  await plant.performer.post('/checkins', request);
  assert.equal((await plant.issuer.get('/board', { since: cursor })).locations[0].status, 'work_active');
  for (const { body } of answers.filter(({ status }) => status === 201)) await plant.issuer.read(body);
  await succeeds(['verify'], plant.env);
  assert.ok(!plant.server.log().includes(new URL(cluster.url).password));
});

test("PostgreSQL's own tools back a plant up and restore it", async (t) => {
  const plant = await servePlant(t, { env: newDatabase('original') });
  const permit = await plant.active();
  const dump = join(folderFor(t), 'plant.dump');
  await fails(['backup', dump], /pg_dump/, plant.env);

  run('pg_dump', '--format=custom', `--file=${dump}`, plant.env.DATABASE_URL);
  const original = await succeeds(['verify'], plant.env);
  plant.env = newDatabase('restored');
  run('pg_restore', '--no-owner', `--dbname=${plant.env.DATABASE_URL}`, dump);

  assert.equal(await succeeds(['verify'], plant.env), original);
  await plant.start();
  assert.deepEqual(await plant.inside(permit), ['Pavel Performer']);
  assert.match(await succeeds(['recover', plant.admin.email], plant.env), /invitation code/);
});

test('a wrong password or database name is told in one line', async () => {
  const serve = ['serve', '--port', '0'];
  await fails(serve, /refused the user or the password/, { DATABASE_URL: urlWith({ password: 'wrong' }) });
  await fails(serve, /no database of that name/, { DATABASE_URL: urlWith({ pathname: 'missing' }) });
});
