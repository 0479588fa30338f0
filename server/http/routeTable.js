import { z } from 'zod';
import { enforce, field, LIMITS, roleRefusal } from '#rules';
import { guardedWrite } from './writes.js';

const idParams = z.object({ id: field.id('id') });

const always = () => true;

/** For the description of a write that stops work or gets people out, which no stale screen may hold up. */
export const STOPS_WORK = { ignoresTag: always };

const describe = ({ roles, isPublic }) =>
  isPublic ? 'Needs no token.' : roles && `For these roles: ${roles.join(', ')}.`;

/**
 * Gives route modules `route.get(path, description, handler)`, and `post` and `patch` alike. A route needs a
 * signed-in user unless it says `isPublic`. Its description may add `roles`, zod schemas for `query` and
 * `body`, `upload` (the media types of a file sent as the body) and the `status` of success. One that compresses
 * its own answers says `compress: false`.
 *
 * Every write takes an `Idempotency-Key`, unless it `answersSecret`. One that `holdsSecret` has a password in its body.
 *
 * `route.record(path, description, show)` is the GET of one record, which `show(scope, id)` gives with its `etag`. The
 * writes that are then added on that record take `If-Match`, but for those where `ignoresTag(body)`. A write on no
 * one record says `checksTag` if its handler settles that header.
 */
export function routeTable(app, core, authenticate) {
  const records = new Map();
  const recordUnder = (url) => records.get(url.replace(/(?<=:id)\/.*/, ''));

  const add = (method) => (url, description, handler) => {
    const { summary, isPublic, roles, query, body, upload, compress, status = 200 } = description;
    const isWrite = method !== 'GET' && !isPublic;
    const takesKey = isWrite && !description.answersSecret;
    const show = isWrite ? recordUnder(url) : undefined;
    const takesTag = description.checksTag ?? (Boolean(show) && description.ignoresTag !== always);

    async function admit(request, reply) {
      if (!isPublic) Object.assign(request, await authenticate(request.headers.authorization));
      if (roles) enforce(roleRefusal(request.user, ...roles));
      reply.code(status);
    }

    app.route({
      method,
      url,
      bodyLimit: upload ? LIMITS.fileBytes : LIMITS.bodyBytes,
      schema: {
        summary,
        description: describe(description),
        tags: [url.split(/[/.]/)[1]],
        security: isPublic ? [] : [{ bearer: [] }],
        ...(url.includes(':id') && { params: idParams }),
        ...(query && { querystring: query }),
        ...(body && { body }),
      },
      config: { status, upload, takesKey, takesTag },
      compress,
      onRequest: admit,
      handler: isWrite ? guardedWrite(core, { ...description, takesKey, show }, handler) : handler,
    });
  };

  function record(url, description, show) {
    records.set(url, show);
    add('GET')(url, description, async ({ user, params }, reply) => {
      const shown = await core.read(user, (scope) => show(scope, params.id));
      reply.header('etag', shown.etag);
      return shown;
    });
  }
  return { record, get: add('GET'), post: add('POST'), patch: add('PATCH') };
}
