import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { refusalOf, refused, SET_UP } from './support/index.js';
import { openPostOffice } from './support/postOffice.js';
import { eventually, fails, folderFor, servePlant, succeeds } from './support/servedPlant.js';

test("an operator's mistakes are each told in one line", async (t) => {
  const folder = folderFor(t);
  const notAPlant = join(folder, 'plant.sqlite');
  writeFileSync(notAPlant, 'Only some text.'.repeat(100));
  const serve = ['serve', '--port', '0', '--data', join(folder, 'new'), '--web', folder];
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const { port } = other.address();

  await fails([...serve, '--port', port], /Port \d+ is taken/).finally(() => other.close());
  const [unreachable] = await Promise.all([
    fails(serve, /PostgreSQL does not answer/, { DATABASE_URL: `postgres://u:hush@127.0.0.1:${port}/plant` }),
    fails(serve, /DATABASE_URL must/, { DATABASE_URL: 'mysql://127.0.0.1/plant' }),
    fails(serve, /SMTP_URL must/, { SMTP_URL: 'mail.example.com' }),
    fails(serve, /PUBLIC_URL cannot have a path/, { PUBLIC_URL: 'https://example.com/permits' }),
    fails(serve, /TRUST_PROXY must/, { TRUST_PROXY: 'true' }),
  ]);
  assert.doesNotMatch(unreachable, /hush/);
  await Promise.all([
    fails([...serve, '--data', join(notAPlant, 'below')], /cannot be used/),
    fails([...serve, '--data', folder], /not a plant's database/),
    fails(['verify', '--data', join(folder, 'none')], /There is no plant/),
    fails(['verify', notAPlant], /not an evidence file/),
  ]);
});

test('a locked-out administrator gets back in with a code from the command line', async (t) => {
  const plant = await servePlant(t);
  const { email, password } = SET_UP;
  for (let tries = 0; tries < 10; tries++) await refusalOf(plant.signIn(email, { password: 'a bad guess' }));
  await refused(plant.signIn(email, { password }), 'too_many');

  await fails(['recover', plant.issuer.email, '--data', plant.data], /These are: admin@example.com/);
  const [, code] = /code (\S+)/.exec(await succeeds(['recover', email.toUpperCase(), '--data', plant.data]));

  const admin = await plant.signIn(email, { code });
  await admin.post('/me/password', { password: 'another long phrase' });
  await refused(plant.signIn(email, { code }), 'bad_credentials');
  assert.equal((await plant.signIn(email, { password: 'another long phrase' })).id, admin.id);
  await succeeds(['verify', '--data', plant.data]);
});

test('the log holds no token, code, password or record, whatever fails', async (t) => {
  const office = await openPostOffice(t);
  const plant = await servePlant(t, { env: { SMTP_URL: office.url } });
  const { admin, anyone, issuer, server } = plant;
  await office.stop();
  const { code } = await admin.post(`/users/${issuer.id}/invitation`);
  await refused(plant.signIn(admin.email, { password: 'a mistyped secret' }), 'bad_credentials');
  await refused(anyone.post('/auth/verify', Buffer.from('{"password": "a mistyped secret')), 'malformed');

  const db = new Database(join(plant.data, 'plant.sqlite'));
  db.exec(`create trigger no_session before insert on sessions begin select raise(abort, 'a quoted secret'); end;
    create trigger no_letter before update on outbox begin select raise(abort, 'a quoted secret'); end`);
  db.close();
  await refusalOf(plant.signIn(admin.email, SET_UP));
  await plant.submitted();
  await eventually(() => /^SqliteError SQLITE_CONSTRAINT_TRIGGER/m.test(server.log()));

  const log = server.log();
  assert.match(log, /Mail was not sent/);
  assert.match(log, /"route":"\/auth\/verify".*SQLITE_CONSTRAINT_TRIGGER/);
  for (const secret of [admin.token, issuer.token, code, SET_UP.password, ' secret', 'insert into'])
    assert.ok(!log.includes(secret), `The log holds "${secret}":\n${log}`);
});

test("a client's address is taken from a trusted proxy alone", async (t) => {
  const plant = await servePlant(t);
  async function loggedAddress() {
    await plant.transport({
      method: 'POST',
      path: '/auth/verify',
      headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' },
      payload: JSON.stringify({ email: SET_UP.email, password: 'a bad guess' }),
    });
    return eventually(() => /"client":"(.*?)","msg":"bad_credentials"/.exec(plant.server.log())?.[1]);
  }

  assert.equal(await loggedAddress(), '192.0.2.2');
  plant.env = { TRUST_PROXY: '192.0.2.0/24' };
  await plant.start();
  assert.equal(await loggedAddress(), '127.0.0.1');
});
