import { HOUR, toIso } from '#rules';
import { conflictFor, visible } from '../access/visibility.js';
import { draftRefusals, loadReferences } from './drafting.js';
import { noSignerRefusal } from './lifecycle.js';
import { permitsOf } from './load.js';

/** What would stand in the way of a draft, for the editor to show before anything is saved. */
export async function previewPermit(scope, { permitId, ...fields }) {
  const { db, user, now } = scope;
  const before = permitId && visible(user, await db('permits').where({ id: permitId }).first(), 'permit');
  const draft = {
    id: 'preview',
    version: 1,
    companyId: user.companyId,
    plannedStart: toIso(now),
    plannedEnd: toIso(now + HOUR),
    performerIds: [],
    ...before,
    ...fields,
    state: 'draft',
    issuerId: user.external ? null : user.id,
    attachmentIds: [],
  };
  if (!draft.typeId || !draft.locationId) return { shortfalls: [], problems: [], conflicts: [] };

  const references = await loadReferences(scope, draft);
  const [permit] = await permitsOf(scope, [draft]);
  const problems = [...draftRefusals(draft, references, before), await noSignerRefusal(scope, permit)];
  return {
    shortfalls: permit.shortfalls,
    problems: problems.filter(Boolean),
    conflicts: permit.conflicts.map((conflict) => conflictFor(user, conflict)),
  };
}
