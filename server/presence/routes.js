import { checkInSchema, checkOutSchema } from '#rules';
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
    ({ user, body }) => checkIn(core, user, body),
  );

  route.post(
    '/checkin-attempts',
    { summary: 'Report a check-in that the app refused while offline', body: checkInSchema, status: 201 },
    ({ user, body }) => reportAttempt(core, user, body),
  );

  route.post(
    '/checkouts',
    { summary: 'Check myself or someone else out', body: checkOutSchema },
    ({ user, body }) => checkOut(core, user, body),
  );
}
