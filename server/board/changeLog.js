/** Records in the order of their last change. Noting a change costs the same however many records there are. */
export function createChangeLog() {
  const latest = new Map();
  let entries = [];
  const isLatest = (entry) => latest.get(entry.id) === entry;

  return {
    /** Changes must come in the order of their revisions. */
    note({ id, revision }) {
      const entry = { id, revision };
      latest.set(id, entry);
      entries.push(entry);
      if (entries.length > 2 * latest.size) entries = entries.filter(isLatest);
    },

    idsAfter: (since) =>
      entries
        .slice(entries.findLastIndex(({ revision }) => revision <= since) + 1)
        .filter(isLatest)
        .map(({ id }) => id),
  };
}
