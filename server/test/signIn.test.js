import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY,
  HOUR,
  MINUTE,
  openEmptyPlant,
  openNewPlant,
  openRealPlant,
  refusalOf,
  refused,
  SET_UP,
} from './support/index.js';
import { openMailbox } from './support/mailbox.js';

const { email, password } = SET_UP;
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function openWithMail(t) {
  const mailbox = await openMailbox();
  const plant = await openRealPlant(t, { smtpUrl: mailbox.url });
  t.after(mailbox.close);
  async function askForCode() {
    await plant.anyone.post('/auth/request-code', { email });
    return mailbox.nextCode();
  }
  return Object.assign(plant, { mailbox, askForCode });
}

test('a mailed code signs in once, even when it is sent twice at the same instant', async (t) => {
  const plant = await openWithMail(t);
  const code = await plant.askForCode();

  const refusals = await Promise.all([1, 2].map(() => refusalOf(plant.signIn(email, { code }))));

  assert.deepEqual(refusals.map((refusal) => refusal?.status ?? 200).sort(), [200, 401]);
  await refused(plant.signIn(email, { code }), 'bad_credentials');
});

test('a mailed code is good for ten minutes and five tries', async (t) => {
  const plant = await openWithMail(t);
  const afterWrongTries = async (count, ms = 0) => {
    const code = await plant.askForCode();
    for (let tried = 0; tried < count; tried++)
      await refusalOf(plant.signIn(email, { code: otherThan(code) }));
    await plant.wait(ms);
    return plant.signIn(email, { code });
  };

  await afterWrongTries(4, 10 * MINUTE - 1000);
  await refused(afterWrongTries(5), 'bad_credentials');
  await refused(afterWrongTries(0, 10 * MINUTE), 'bad_credentials');
});

test('codes, passwords and sessions are stored hashed', async (t) => {
  const plant = await openWithMail(t);
  const code = await plant.askForCode();

  const tables = await Promise.all(
    ['users', 'signInCodes', 'sessions', 'events'].map((name) => plant.rowsOf(name)),
  );

  for (const secret of [`"${code}"`, password, plant.admin.token]) {
    assert.ok(!JSON.stringify(tables).includes(secret));
  }
  assert.match(tables[0][0].passwordHash, /^\$argon2id\$/);
  assert.doesNotMatch(JSON.stringify(await plant.admin.list('/users')), /argon2/);
});

test('answers do not reveal whether an address has an account', async (t) => {
  const plant = await openWithMail(t);
  const answersFor = async (address) => {
    const answers = [];
    for (const [path, secret] of [
      ['request-code'],
      ['verify', { code: 'WRONG' }],
      ['verify', { password: 'x' }],
    ]) {
      const { status, body } = await plant.anyone.send('POST', `/auth/${path}`, {
        email: address,
        ...secret,
      });
      answers.push({ status, body });
    }
    return answers;
  };

  assert.deepEqual(await answersFor('nobody@example.com'), await answersFor(email));
  assert.equal((await plant.mailbox.next()).to, email);
});

test('tries are limited for each account by itself, for a while', async (t) => {
  const plant = await openRealPlant(t);
  const guess = () => refusalOf(plant.signIn(email, { password: 'a wrong guess' }));

  const refusals = await Promise.all(Array.from({ length: 12 }, guess));

  assert.equal(refusals.filter(({ status }) => status === 401).length, 10);
  await refused(plant.signIn(email, { password }), 'too_many', /15 min/);
  await plant.addPerformer('Same Network');
  await plant.wait(15 * MINUTE);
  await plant.signIn(email, { password });
});

test('requests for codes are limited', async (t) => {
  const plant = await openWithMail(t);
  for (let asked = 0; asked < 5; asked++) await plant.askForCode();

  await refused(plant.askForCode(), 'too_many');
});

test('with no mail server, an invitation signs a person in once, to set a password', async (t) => {
  const plant = await openRealPlant(t);
  const { admin } = plant;
  const user = await admin.post('/users', {
    name: 'Ina',
    email: 'ina@example.com',
    companyId: admin.companyId,
  });
  const invite = async () => (await admin.post(`/users/${user.id}/invitation`)).code;
  assert.equal((await plant.anyone.get('/plant')).emailCodes, false);

  const expired = await invite();
  await plant.wait(7 * DAY);
  await refused(plant.signIn(user.email, { code: expired }), 'bad_credentials');
  const code = await invite();
  const ina = await plant.signIn(user.email, { code: code.toLowerCase() });
  await refused(plant.signIn(user.email, { code }), 'bad_credentials');

  await refused(ina.post('/me/password', { password: 'short' }), 'malformed', /Password/);
  await ina.post('/me/password', { password: 'a long enough one' });
  await plant.signIn(user.email, { password: 'a long enough one' });
  await refused(ina.post(`/users/${admin.id}/invitation`), 'forbidden');
});

test('after a cut-off, only a new invitation lets the person in, and it is not mailed', async (t) => {
  const plant = await openWithMail(t);
  const { admin, anyone, mailbox } = plant;
  const ina = await plant.addPerformer('Ina');
  const invite = () => admin.post(`/users/${ina.id}/invitation`);
  const askForHers = () => anyone.post('/auth/request-code', { email: ina.email });
  await ina.post('/me/password', { password });
  const old = await invite();
  mailbox.unread.length = 0;
  await askForHers();
  const mailed = await mailbox.nextCode();

  assert.ok((await admin.post(`/users/${ina.id}/cut-off`)).cutOffAt);

  for (const secret of [{ code: old.code }, { code: mailed }, { password }])
    await refused(plant.signIn(ina.email, secret), 'bad_credentials');
  await askForHers();
  assert.deepEqual(await plant.rowsOf('signInCodes'), []);
  const fresh = await invite();
  assert.deepEqual([old.mailed, fresh.mailed, mailbox.unread], [true, false, []]);

  await plant.signIn(ina.email, { code: fresh.code });
  await refused(plant.signIn(ina.email, { password }), 'bad_credentials');
  await askForHers();
  await plant.signIn(ina.email, { code: await mailbox.nextCode() });
});

test('a sign-in that is under way at a cut-off leaves no session', async (t) => {
  const plant = await openRealPlant(t);
  const ina = await plant.addPerformer('Ina');
  await ina.post('/me/password', { password });

  await Promise.all([
    refusalOf(plant.signIn(ina.email, { password })),
    plant.admin.post(`/users/${ina.id}/cut-off`),
  ]);

  assert.deepEqual(
    (await plant.rowsOf('sessions')).map(({ userId }) => userId),
    [plant.admin.id],
  );
});

test("clearing someone's e-mail address ends their sessions, keys and password", async (t) => {
  const plant = await openRealPlant(t);
  const ina = await plant.addPerformer('Ina');
  await ina.post('/me/password', { password });
  await ina.enrol();

  await plant.admin.patch(`/users/${ina.id}`, { email: null });

  await refused(ina.get('/me'), 'not_signed_in');
  assert.ok((await plant.admin.list('/signing-keys', { userId: ina.id }))[0].revokedAt);
  await plant.admin.patch(`/users/${ina.id}`, { email: ina.email });
  await refused(plant.signIn(ina.email, { password }), 'bad_credentials');
});

test('an invitation that the mail server did not take says so, and still works', async (t) => {
  const plant = await openWithMail(t);
  await plant.mailbox.close();

  const { code, mailed } = await plant.admin.post(`/users/${plant.admin.id}/invitation`);

  assert.equal(mailed, false);
  assert.match(plant.takeFaults().join(), /Mail was not sent/);
  await plant.signIn(email, { code });
});

test('a change of password needs the old one, and ends the other sessions', async (t) => {
  const plant = await openRealPlant(t);
  const tablet = await plant.signIn(email, { password });
  const change = (currentPassword) =>
    plant.admin.post('/me/password', { currentPassword, password: 'a newer password' });
  await tablet.get('/me');

  await refused(change('not the old one'), 'malformed', /current password/);
  await change(password);

  await refused(tablet.get('/me'), 'not_signed_in');
  await refused(plant.signIn(email, { password }), 'bad_credentials');
  await plant.admin.get('/me');
});

test('a session outlasts a shift and a restart, can be revoked, and expires', async (t) => {
  const plant = await openRealPlant(t, { lasting: true });
  const { admin } = plant;
  const tablet = await plant.signIn(email, { password, label: 'Tablet' });

  await plant.restart({ downFor: 13 * HOUR });
  await tablet.get('/me');
  const { id } = (await admin.list('/me/sessions')).find(({ label }) => label === 'Tablet');
  await (await plant.addPerformer('Someone Else')).send('POST', `/me/sessions/${id}/revoke`);
  await tablet.get('/me');
  await admin.post(`/me/sessions/${id}/revoke`);
  await refused(tablet.get('/me'), 'not_signed_in');

  await plant.wait(30 * DAY);
  await refused(admin.get('/me'), 'not_signed_in');
});

test('the code 000000 and simulated biometrics work in the stand-in alone, which limits no tries', async (t) => {
  const [real, standIn] = [await openRealPlant(t), await openEmptyPlant(t)];

  await refused(real.signIn(email), 'bad_credentials');
  await refused(
    real.admin.post('/signing-keys', { deviceId: 'a', publicKey: 'b', simulated: true }),
    'device_untrusted',
  );
  for (let tried = 0; tried < 15; tried++)
    await refused(standIn.signIn(email, { code: '123456' }), 'bad_credentials');
  await standIn.signIn(email);
});

test('set-up needs its token and a real time zone, and happens once', async (t) => {
  const plant = await openNewPlant(t);
  assert.equal((await plant.anyone.get('/plant')).setUp, false);
  await refused(plant.setUp({ token: 'a guess' }), 'forbidden');
  await refused(plant.setUp({ timeZone: 'Mars/Olympus' }), 'malformed', /Time zone/);

  const { admin } = await plant.setUp({ starterTypes: true, browserSigning: false });

  const { setUp, timeZone, browserSigning } = await plant.anyone.get('/plant');
  assert.deepEqual([setUp, timeZone, browserSigning], [true, 'Europe/Warsaw', false]);
  const types = await admin.list('/permit-types');
  assert.equal(types.length, 5);
  assert.equal(types.find(({ name }) => name === 'Hot work').maxLel, 0);
  assert.ok((await admin.list('/conflict-rules')).some(({ level }) => level === 'block'));
});

test('a new plant is told what to add, and can issue a permit once it has', async (t) => {
  const plant = await openRealPlant(t);
  const lacking = async () => (await plant.admin.get('/readiness')).steps.filter(({ done }) => !done);
  assert.equal((await lacking())[0].key, 'location');

  await plant.furnish();

  assert.deepEqual(await lacking(), []);
  assert.equal((await plant.active()).state, 'active');
});
