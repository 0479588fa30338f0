import { raisesEpoch, toIso, toMs } from '#rules';
import { announceConflicts } from '../conflicts/announce.js';
import { touchWithConflicts } from '../conflicts/load.js';
import { insertRows, updateRecord } from '../db/rows.js';
import { endOrders } from '../notices/notify.js';
import { mailThoseAwaited } from './mail.js';
import { tellThoseConcerned } from './news.js';

export const auditPermit = (tx, type, permit, details) =>
  tx.audit(type, {
    subjectId: permit.id,
    permitId: permit.id,
    version: permit.version,
    companyId: permit.companyId,
    ...details,
  });

/** Fixes what the current version says, for good. */
export async function freezeVersion(tx, permit, details) {
  if (permit.versions.some(({ version }) => version === permit.version)) return;
  const { id: permitId, version, content, contentHash, place } = permit;
  const frozen = { permitId, version, content, contentHash, areaId: place.areaId };
  await insertRows(tx.db, 'permitVersions', [{ ...frozen, ...details }]);
}

/** Somebody may be inside under an earlier version, at another location. */
const locationIdsOfPeople = ({ versions, checkIns }) =>
  versions
    .filter(({ version }) => checkIns.some((checkIn) => checkIn.version === version))
    .map(({ content }) => content.location.id);

/** The one way in which a permit changes state. The caller has checked that it may. */
export async function movePermit(tx, permit, { state, changes, ...move }) {
  const { event, reason = null, doneAt } = move;
  const row = await updateRecord(tx.db, 'permits', permit.id, {
    state,
    stateReason: reason,
    heldAt: null,
    epoch: permit.epoch + Number(raisesEpoch(permit.state, state)),
    ...(permit.state === 'active' && { stoppedAt: toIso(Math.min(toMs(doneAt ?? tx.now), tx.now)) }),
    ...changes,
  });
  auditPermit(tx, `permit.${event}`, permit, {
    from: permit.state,
    to: state,
    epoch: permit.epoch,
    reason,
    doneAt,
    contentHash: permit.contentHash,
  });
  touchWithConflicts(tx, permit);
  tx.touch(...locationIdsOfPeople(permit));
  await endOrders(tx, [permit.id]);
  tellThoseConcerned(tx, permit, move);
  if (state === permit.state) return;
  await mailThoseAwaited(tx, row);
  // Suspended work runs on as it did, so it has no new conflict, and a stop need not wait for the search.
  if (state !== 'suspended') await announceConflicts(tx, [{ ...row, place: permit.place }]);
}
