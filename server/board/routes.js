import { z } from 'zod';
import { toIso } from '#rules';
import { gzipWithEnding } from '../http/gzip.js';
import { audienceKeysOf } from './audience.js';
import { createFeed } from './feed.js';
import { inboxOf } from './inbox.js';

const TAKES_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/;

export default function boardRoutes(route, core) {
  const feed = createFeed(core.mirror);

  route.get(
    '/board',
    {
      summary: 'The live board: all rows, or those changed since a cursor, and my inbox when it has news',
      query: z.object({ since: z.string('Since must be one cursor.').optional() }),
      compress: false,
    },
    async ({ user, query, headers }, reply) => {
      const since = feed.revisionOf(user, query.since);
      const delta = feed.deltaFor(user, since);
      let ending = `,"cursor":"${feed.cursorFor(user)}","serverTime":"${toIso(core.clock.now())}"`;
      if (core.mirror.hasNews(audienceKeysOf(user), since))
        ending += `,"inbox":${JSON.stringify(await inboxOf(core, user))}`;
      ending += '}';

      reply.type('application/json; charset=utf-8');
      if (!delta.compressed || !TAKES_GZIP.test(headers['accept-encoding'])) return delta.text() + ending;
      reply.header('content-encoding', 'gzip');
      return gzipWithEnding(await delta.compressed(), ending);
    },
  );
}
