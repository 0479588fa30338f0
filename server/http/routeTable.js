import { z } from 'zod';
import { enforce, field, LIMITS, roleRefusal } from '#rules';

const idParams = z.object({ id: field.id('id') });

const describe = ({ roles, isPublic }) =>
  isPublic ? 'Needs no token.' : roles && `For these roles: ${roles.join(', ')}.`;

/**
 * Gives route modules `route.get(path, description, handler)`, and `post` and `patch` alike. A route needs a
 * signed-in user unless it says `isPublic`. Its description may add `roles`, zod schemas for `query` and
 * `body`, `upload` (the media types of a file sent as the body) and the `status` of success. One that compresses
 * its own answers says `compress: false`.
 */
export function routeTable(app, authenticate) {
  const add = (method) => (url, description, handler) => {
    const { summary, isPublic, roles, query, body, upload, compress, status = 200 } = description;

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
      config: { status, upload },
      compress,
      onRequest: admit,
      handler,
    });
  };
  return { get: add('GET'), post: add('POST'), patch: add('PATCH') };
}
