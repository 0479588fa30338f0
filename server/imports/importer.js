import { sha256 } from '../core/hashes.js';
import { isSound } from './changes.js';
import { readSheetOf } from './sheets/sheets.js';

const CHANGES_LISTED = 100;

function reportOf({ rows, ignoredColumns, needs }, { items, totals }) {
  const [created, updated, unchanged] = ['created', 'updated', 'unchanged'].map((wanted) =>
    items.filter(({ outcome }) => outcome === wanted),
  );
  return {
    counts: { created: created.length, updated: updated.length, unchanged: unchanged.length, ...totals },
    errors: rows
      .filter((row) => !isSound(row))
      .map(({ row, faults }) => ({ row, message: faults.join(' ') })),
    ignoredColumns,
    needs,
    // What overwrites something deserves the closer look, so it comes first.
    changes: [...updated, ...created].slice(0, CHANGES_LISTED).map(({ row, outcome, name, describe }) => ({
      row,
      outcome,
      name,
      details: describe().filter(Boolean),
    })),
  };
}

const zeroed = (counts) => Object.fromEntries(Object.keys(counts).map((name) => [name, 0]));

/**
 * Previews a file, or with `commit` stores it in one transaction: all of it, or with `skipInvalid` its good rows.
 *
 * `plan(scope, rows, options)` adds to the rows' faults, and returns { items, totals? }, where an item is
 * { row, name, outcome, describe() }. `store(tx, plan)` carries that out.
 */
export async function runImport(core, user, { subject, plan, store }, bytes, options) {
  const { commit = false, skipInvalid } = options;
  const sheet = await readSheetOf(subject, bytes, options);

  return (commit ? core.write : core.read)(user, async (scope) => {
    const planned = await plan(scope, sheet.rows, options);
    const { counts, ...report } = reportOf(sheet, planned);
    const stored = commit && (report.errors.length === 0 || Boolean(skipInvalid));

    if (stored && counts.created + counts.updated > 0) {
      await store(scope, planned);
      scope.audit(`${subject}.imported`, { ...counts, skipped: report.errors.length, sha256: sha256(bytes) });
    }
    const isRefused = commit && !stored;
    return {
      ...counts,
      ...report,
      ...(isRefused && { ...zeroed(counts), changes: [] }),
      preview: !commit,
      stored,
    };
  });
}
