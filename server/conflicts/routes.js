import {
  conflictOverrideSchema,
  conflictRuleSchema,
  enforce,
  overrideRefusal,
  REGISTRAR_ROLES,
  toIso,
} from '#rules';
import { listQuery, pageOf } from '../db/paging.js';
import { insertRecord } from '../db/rows.js';
import { loadPermit } from '../permits/load.js';
import { presentPermit } from '../permits/present.js';
import { auditPermit } from '../permits/transition.js';
import { removeConflictRule, setConflictRule } from './rules.js';

async function overrideConflict(tx, permitId, { permitId: otherPermitId, reason, ...seen }) {
  const permit = await loadPermit(tx, permitId);
  const conflict = permit.conflicts.find((other) => other.permitId === otherPermitId);
  enforce(overrideRefusal(conflict, seen));

  const { id } = await insertRecord(tx.db, 'conflictOverrides', {
    permitId,
    version: conflict.ownVersion,
    otherPermitId,
    otherVersion: conflict.version,
    reason,
    byId: tx.user.id,
    createdAt: toIso(tx.now),
  });
  // The reason speaks of two crews, so no contractor's history shows it.
  for (const side of [
    { id: permitId, version: conflict.ownVersion },
    { id: otherPermitId, version: conflict.version },
  ])
    auditPermit(tx, 'conflict_override.recorded', side, { subjectId: id, reason, companyId: null });
  tx.touch(permit.locationId, conflict.locationId);
  return permitId;
}

export default function conflictRoutes(route, core) {
  route.get(
    '/conflict-rules',
    { summary: 'Which pairs of permit types conflict', query: listQuery() },
    ({ user, query }) =>
      core.read(user, ({ db }) => pageOf(db('conflictRules'), query, { table: 'conflictRules', by: 'id' })),
  );

  route.post(
    '/conflict-rules',
    {
      summary: 'Mark a pair of permit types as warn or block',
      roles: REGISTRAR_ROLES,
      body: conflictRuleSchema,
      status: 201,
    },
    ({ user, body }) => core.write(user, (tx) => setConflictRule(tx, body)),
  );

  route.post(
    '/conflict-rules/:id/remove',
    { summary: 'Let a pair of types work side by side', roles: REGISTRAR_ROLES },
    ({ user, params }) => core.write(user, (tx) => removeConflictRule(tx, params.id)),
  );

  route.post(
    '/permits/:id/conflict-overrides',
    {
      summary: 'Allow two blocked permits to be active together',
      roles: ['safety_officer'],
      body: conflictOverrideSchema,
      status: 201,
    },
    ({ user, params, body }) =>
      core.write(user, (tx) => overrideConflict(tx, params.id, body), presentPermit),
  );
}
