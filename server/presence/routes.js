import { checkInSchema, checkOutSchema } from '#rules';
import { positionFor } from '../access/visibility.js';
import { checkIn, reportAttempt } from './checkIn.js';
import { checkOut } from './checkOut.js';

export default function presenceRoutes(route, core) {
  route.post(
    '/checkins',
    {
      summary: 'Check in. The same id and body get the first answer again',
      body: checkInSchema,
      status: 201,
    },
    async ({ user, body }) => positionFor(user, await checkIn(core, user, body)),
  );

  route.post(
    '/checkin-attempts',
    { summary: 'Report a check-in that the app refused while offline', body: checkInSchema, status: 201 },
    ({ user, body }) => reportAttempt(core, user, body),
  );

  route.post(
    '/checkouts',
    { summary: 'Check myself or someone else out', body: checkOutSchema },
    async ({ user, body }) => positionFor(user, await checkOut(core, user, body)),
  );
}
