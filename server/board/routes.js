import { z } from 'zod';
import { toIso } from '#rules';
import { audienceKeysOf } from './audience.js';
import { createFeed } from './feed.js';
import { inboxOf } from './inbox.js';

export default function boardRoutes(route, core) {
  const feed = createFeed(core.mirror);

  route.get(
    '/board',
    {
      summary: 'The live board: all rows, or those changed since a cursor, and my inbox when it has news',
      query: z.object({ since: z.string('Since must be one cursor.').optional() }),
    },
    async ({ user, query }, reply) => {
      const since = feed.revisionOf(user, query.since);
      const board = `"cursor":"${feed.cursorFor(user)}","serverTime":"${toIso(core.clock.now())}",${feed.deltaText(user, since)}`;
      const hasNews = core.mirror.hasNews(audienceKeysOf(user), since);
      reply.type('application/json; charset=utf-8');
      return hasNews ? `{${board},"inbox":${JSON.stringify(await inboxOf(core, user))}}` : `{${board}}`;
    },
  );
}
