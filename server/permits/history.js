import { alertInWords } from '#rules';
import { columnOf, indexById } from '../db/rows.js';
import { nameAt, renamesOf } from '../evidence/names.js';
import { kindOf } from '../evidence/seals.js';

/**
 * Every event of a permit, oldest first. `subjectId` is the signature, check-in, gas test or alert concerned. `at` is
 * when the server learnt of it, and `doneAt` when it happened, which is earlier for what waited in a queue.
 */
export async function historyOf(scope, permitId, { signatures, checkIns, alerts }) {
  const [signaturesById, checkInsById, alertsById] = [signatures, checkIns, alerts].map(indexById);
  const events = await scope
    .db('events')
    .leftJoin('users', 'users.id', 'events.actorId')
    .where({ permitId })
    .orderBy('seq')
    .select('seq', 'type', 'at', 'subjectId', 'data', 'actorId', 'users.name as byName');
  const renames = await renamesOf(scope.db, columnOf(events, 'actorId'));
  return events.map(({ data, actorId, ...event }) => {
    const { version, companyId, reason = null, step, unauthorised, facts, note } = data;
    const alert = alertsById.get(event.subjectId);
    const words = alert && alertInWords({ ...alert, facts: facts ?? alert.facts, endedAt: null }, scope);
    return {
      ...event,
      byName: nameAt(event.seq, renames(actorId), event.byName),
      ...{ version, companyId, reason, step, unauthorised, note },
      doneAt: signaturesById.get(event.subjectId)?.at ?? data.doneAt ?? data.inAt ?? data.outAt ?? event.at,
      kind: kindOf(event),
      personName: checkInsById.get(event.subjectId)?.name,
      alertKind: alert?.kind,
      alertTitle: words?.title,
      message: facts ? words.message : data.message,
    };
  });
}
