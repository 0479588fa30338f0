import { alertInWords, signedDemands, versionInForce } from '@work-permit/rules';

// What the app keeps on a device states its format, and a value that states none has the first. Queued items are still
// in that one. The cache is upgraded, not dropped, since someone who updates the app offline must be able to check out.

const FORMAT = 2;

const titleOf = (kind) => alertInWords({ kind, key: '' }, {}).title;

const titled = (alert) => ({ ...alert, title: titleOf(alert.kind), notes: [] });

function upgradePermit(permit) {
  const { version, content, contentHash, approvedVersion, approvedContent, approvedContentHash, place } =
    permit;
  const approved = { version: approvedVersion, content: approvedContent, contentHash: approvedContentHash };
  const inForce = versionInForce(permit) && approvedContent ? approved : null;
  return {
    ...permit,
    inForce,
    proposed: inForce?.version === version ? null : { version, content, contentHash },
    demands: signedDemands(inForce?.content ?? content),
    typeChanges: [],
    changedSince: permit.versions.findLast((earlier) => earlier.version < version)?.version ?? null,
    failedGasTest: permit.failedGasTest && {
      ...permit.failedGasTest,
      locationId: place.id,
      locationName: place.name,
    },
    conflicts: permit.conflicts.map((conflict) => ({ ...conflict, ownVersion: version })),
    alerts: permit.alerts.map(titled),
    history: permit.history.map((event) => ({
      ...event,
      alertTitle: event.alertKind && titleOf(event.alertKind),
    })),
  };
}

const FROM_THE_FIRST = {
  session: ({ inbox, ...session }) => ({
    ...session,
    inbox: { ...inbox, alerts: inbox.alerts.map(titled), strayVisits: [] },
  }),
  clock: (clock) => ({ ...clock, syncedAt: clock.serverTime }),
  permits: (entries) => entries.map((entry) => ({ ...entry, permit: upgradePermit(entry.permit) })),
  board: (board) => ({
    ...board,
    rows: board.rows.map((row) => ({ ...row, alerts: row.alerts.map(titled) })),
  }),
};

export const toStored = (value) => ({ format: FORMAT, value });

/** A value in today's format, or null if there is none or a later release wrote it. `key` ends in the part's name. */
export function fromStored(key, stored) {
  if (!stored) return null;
  if (stored.format) return stored.format === FORMAT ? stored.value : null;
  return FROM_THE_FIRST[key.split('/').at(-1)]?.(stored) ?? stored;
}
