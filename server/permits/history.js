import { indexById } from '../db/rows.js';
import { kindOf } from '../evidence/seals.js';

/** Every event of a permit, oldest first. `subjectId` is the signature, check-in, gas test or alert concerned. */
export async function historyOf(db, permitId, { checkIns, alerts }) {
  const [checkInsById, alertsById] = [indexById(checkIns), indexById(alerts)];
  const events = await db('events')
    .leftJoin('users', 'users.id', 'events.actorId')
    .where({ permitId })
    .orderBy('seq')
    .select('seq', 'type', 'at', 'subjectId', 'data', 'users.name as byName');
  return events.map(({ data, ...event }) => {
    const { version, companyId, reason = null, step, unauthorised, message, note } = data;
    return {
      ...event,
      ...{ version, companyId, reason, step, unauthorised, message, note },
      kind: kindOf(event),
      personName: checkInsById.get(event.subjectId)?.name,
      alertKind: alertsById.get(event.subjectId)?.kind,
    };
  });
}
