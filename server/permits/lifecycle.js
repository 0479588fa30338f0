import {
  actionRefusal,
  durationRefusal,
  enforce,
  hasRole,
  LIFECYCLE,
  signersRefusal,
  termsOf,
  toIso,
} from '#rules';
import { columnOf, updateRecord } from '../db/rows.js';
import { notify } from '../notices/notify.js';
import { activeHoldersOf } from '../people/load.js';
import { loadReferences, storeFields } from './drafting.js';
import { findPermit, loadPermit } from './load.js';
import { indexUserOn } from './search.js';
import { suspend } from './stopping.js';
import { auditPermit, freezeVersion, movePermit } from './transition.js';

export const noSignerRefusal = async ({ db }, permit) =>
  signersRefusal(permit, await activeHoldersOf(db, 'area_authority', 'safety_officer'));

async function take(tx, permit) {
  await updateRecord(tx.db, 'permits', permit.id, { issuerId: tx.user.id });
  await indexUserOn(tx, permit);
  auditPermit(tx, 'permit.taken', permit);
  tx.touch(permit.locationId);
  notify(tx, [permit.issuerId ?? permit.requestedById], {
    permitId: permit.id,
    message: `${tx.user.name} is now the issuer of ${permit.number}.`,
  });
}

async function submit(tx, draft) {
  if (!draft.issuerId) await take(tx, draft);
  const permit = draft.issuerId ? draft : await findPermit(tx, draft.id);
  const { type } = await loadReferences(tx, permit);
  enforce(durationRefusal(permit, type));
  enforce(await noSignerRefusal(tx, permit));

  const submittedAt = toIso(tx.now);
  await freezeVersion(tx, permit, { submittedAt });
  await movePermit(tx, permit, { event: 'submitted', state: LIFECYCLE.submit.to, changes: { submittedAt } });
}

async function cancel(tx, permit, move) {
  await freezeVersion(tx, permit);
  await movePermit(tx, permit, { ...move, state: LIFECYCLE.cancel.to });
}

/** A version that was set aside keeps its number, so the next one follows the highest there has been. */
const startNextVersion = (tx, permit, { changes, ...move }) =>
  movePermit(tx, permit, {
    ...move,
    state: LIFECYCLE.new_version.to,
    changes: {
      version: Math.max(...columnOf(permit.versions, 'version')) + 1,
      submittedAt: null,
      approvedAt: null,
      ...changes,
    },
  });

const EFFECTS = {
  take,
  submit,
  decline: (tx, permit, reason) => cancel(tx, permit, { event: 'declined', reason }),
  cancel: (tx, permit, reason) => cancel(tx, permit, { event: 'cancelled', reason }),
  suspend: (tx, permit, reason) =>
    suspend(tx, permit, reason, { safetyHold: hasRole(tx.user, 'safety_officer') }),
  resume: (tx, permit) =>
    movePermit(tx, permit, {
      event: 'resumed',
      state: permit.heldAt ? permit.state : LIFECYCLE.resume.to,
      changes: { safetyHold: false, tightenedSerial: null },
    }),
  reject: (tx, permit, reason) => startNextVersion(tx, permit, { event: 'rejected', reason }),
  async new_version(tx, permit, reason) {
    await indexUserOn(tx, permit);
    await startNextVersion(tx, permit, { event: 'new_version', reason, changes: { issuerId: tx.user.id } });
  },
};

export async function actOnPermit(tx, id, action, reason) {
  const permit = await loadPermit(tx, id);
  enforce(actionRefusal(action, { ...tx, permit }));
  await EFFECTS[action](tx, permit, reason);
}

export async function approve(tx, permit) {
  const approvedAt = toIso(tx.now);
  // A hold that came after this version was submitted has had no safety signature to lift it.
  const safetyHold = permit.safetyHold && !permit.content.requiredSteps.includes('safety');
  await tx
    .db('permitVersions')
    .where({ permitId: permit.id, version: permit.version })
    .update({ approvedAt });
  await movePermit(tx, permit, {
    event: 'approved',
    isHeld: safetyHold,
    state: 'approved',
    changes: {
      approvedAt,
      approvedVersion: permit.version,
      safetyHold,
      heldAt: safetyHold ? approvedAt : null,
      tightenedSerial: null,
    },
  });
}

/** Puts the last approved version back in force, keeping the later one readable. Returns the permit as it then is. */
export async function setVersionAside(tx, permit) {
  await freezeVersion(tx, permit);
  auditPermit(tx, 'permit.set_aside', permit, { contentHash: permit.contentHash });

  const { content, version, submittedAt, approvedAt } = permit.versions.find(
    (kept) => kept.version === permit.approvedVersion,
  );
  await storeFields(tx, { ...permit, ...termsOf(content) }, content);
  await updateRecord(tx.db, 'permits', permit.id, { version, submittedAt, approvedAt });
  return findPermit(tx, permit.id);
}
