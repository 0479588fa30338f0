import { field, LIMITS, record, toIso } from '#rules';
import { listQuery, pageOf } from '../db/paging.js';

export const noticesOf = (db, user) =>
  db('notices')
    .where({ userId: user.id })
    .select('id', 'message', 'urgent', 'kind', 'permitId', 'createdAt', 'readAt', 'endedAt');

export default function noticeRoutes(route, core) {
  route.get(
    '/notices',
    { summary: 'What I have been told, newest first', query: listQuery() },
    ({ user, query }) =>
      core.read(user, ({ db }) =>
        pageOf(noticesOf(db, user), query, { table: 'notices', by: 'createdAt', direction: 'desc' }),
      ),
  );

  route.post(
    '/notices/read',
    {
      summary: 'Mark some or all of my notices as read',
      body: record({ ids: field.ids('ids', LIMITS.page).optional() }),
    },
    ({ user, body }) =>
      core.write(user, async ({ db, now, revision }) => {
        const unread = db('notices').where({ userId: user.id, readAt: null });
        if (body.ids) unread.whereIn('id', body.ids);
        return { read: await unread.update({ readAt: toIso(now), revision }) };
      }),
  );
}
