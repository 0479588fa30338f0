import { z } from 'zod';
import { enforce, roleRefusal, signatureSchema, signingKeySchema } from '#rules';
import { filter, listQuery, pageOf } from '../db/paging.js';
import { pageLink } from '../http/links.js';
import { enrolDeviceKey, enrolPasskey, offerPasskey, revokeKey } from './keys.js';
import { signPermit } from './sign.js';

const passkeySchema = signingKeySchema
  .pick({ deviceId: true, label: true })
  .extend({ response: z.looseObject({}, "Response must be the browser's answer to the passkey options.") });

export default function signatureRoutes(route, core) {
  const ceremony = (request) => ({ session: request.session, origin: pageLink(core, request, '').origin });

  route.post(
    '/permits/:id/signatures',
    {
      summary: 'Sign a step. The same id and body get the first answer again',
      body: signatureSchema,
      // Signing off is a way out.
      ignoresTag: ({ step }) => step === 'close',
      status: 201,
    },
    ({ user, params, body }) => signPermit(core, user, params.id, body),
  );

  route.get(
    '/signing-keys',
    {
      summary: "My signing keys, or anyone's for an administrator",
      query: listQuery({ userId: filter.id('person') }),
    },
    ({ user, query }) => {
      const userId = query.userId ?? user.id;
      if (userId !== user.id) enforce(roleRefusal(user, 'administrator'));
      return core.read(user, ({ db }) =>
        pageOf(db('signingKeys').where({ userId }), query, {
          table: 'signingKeys',
          by: 'createdAt',
          direction: 'desc',
        }),
      );
    },
  );

  route.post(
    '/signing-keys',
    { summary: "Enrol this device's key, in place of its last one", body: signingKeySchema, status: 201 },
    ({ user, body }) => core.write(user, (tx) => enrolDeviceKey(tx, body, core)),
  );

  route.post('/signing-keys/:id/revoke', { summary: 'Revoke a signing key' }, ({ user, params }) =>
    core.write(user, (tx) => revokeKey(tx, params.id)),
  );

  route.post('/passkeys/options', { summary: 'Begin enrolling a passkey' }, (request) =>
    core.write(request.user, (tx) => offerPasskey(tx, ceremony(request))),
  );

  route.post(
    '/passkeys',
    { summary: 'Finish enrolling a passkey', body: passkeySchema, status: 201 },
    (request) => core.write(request.user, (tx) => enrolPasskey(tx, request.body, ceremony(request))),
  );
}
