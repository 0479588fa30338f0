import {
  codeRequestSchema,
  deviceRegistrationSchema,
  passwordChangeSchema,
  profileSchema,
  signInSchema,
  toIso,
} from '#rules';
import { taggedBy } from '../core/tags.js';
import { listQuery, pageOf, presentPage } from '../db/paging.js';
import { loadUser } from '../people/load.js';
import { storeUserChanges } from '../people/people.js';
import { mailCode } from './codes.js';
import { endSessions } from './sessions.js';
import { changePassword, signIn } from './signIn.js';

const showMe = async ({ db, user }) =>
  taggedBy(await loadUser(db, user.id), Object.keys(profileSchema.shape));

async function listSessions({ db, user, now }, page, currentId) {
  const live = db('sessions')
    .where({ userId: user.id })
    .where('expiresAt', '>', toIso(now))
    .select('id', 'label', 'createdAt');
  return presentPage(
    await pageOf(live, page, { table: 'sessions', by: 'createdAt', direction: 'desc' }),
    (sessions) => sessions.map((session) => ({ ...session, current: session.id === currentId })),
  );
}

async function registerDevice({ db, user, now }, device) {
  const registration = { ...device, userId: user.id, registeredAt: toIso(now) };
  await db('deviceRegistrations').insert(registration).onConflict(['userId', 'pushHandle']).merge();
  return registration;
}

export default function authRoutes(route, core) {
  const endSession = (user, id) =>
    core.write(user, (tx) => endSessions(tx, user.id, (sessions) => sessions.where({ id })));

  route.post(
    '/auth/request-code',
    {
      summary: 'Mail a sign-in code. The answer is the same for any address',
      isPublic: true,
      body: codeRequestSchema,
    },
    async ({ body }) => {
      await mailCode(core, body.email);
      return {};
    },
  );

  route.post(
    '/auth/verify',
    { summary: 'Sign in with a code, an invitation or a password', isPublic: true, body: signInSchema },
    ({ body }) => signIn(core, body),
  );

  route.post('/auth/sign-out', { summary: 'End this session' }, ({ user, session }) =>
    endSession(user, session.id),
  );

  route.record('/me', { summary: 'Who I am' }, showMe);

  route.patch('/me', { summary: 'Change my phone number', body: profileSchema }, ({ user, body }) =>
    core.write(user, (tx) => storeUserChanges(tx, user, body), showMe),
  );

  route.post(
    '/me/password',
    { summary: 'Set my password and end my other sessions', body: passwordChangeSchema, holdsSecret: true },
    (request) => changePassword(core, request, request.body),
  );

  route.get(
    '/me/sessions',
    { summary: 'Where I am signed in', query: listQuery() },
    ({ user, session, query }) => core.read(user, (scope) => listSessions(scope, query, session.id)),
  );

  route.post('/me/sessions/:id/revoke', { summary: 'End one of my sessions' }, ({ user, params }) =>
    endSession(user, params.id),
  );

  route.post(
    '/devices',
    { summary: "Register this device's push handle", body: deviceRegistrationSchema },
    ({ user, body }) => core.write(user, (tx) => registerDevice(tx, body)),
  );
}
