import { enforce, inWords } from '#rules';
import { sha256 } from '../core/hashes.js';
import { staleRefusal, tagged } from '../core/tags.js';
import { columnOf, groupBy } from '../db/rows.js';
import { isSound } from './changes.js';
import { mapInTurn } from './inTurn.js';
import { readSheetOf } from './sheets/sheets.js';

const CHANGES_LISTED = 100;
const ROWS_LISTED = 10;

/** A row that fails only because another does has that one as its `cause`, and is reported with it. */
function errorsOf(faulty) {
  const firstCause = (entry) => (entry.cause ? firstCause(entry.cause) : entry);
  const followers = faulty
    .filter(({ cause }) => cause)
    .map((entry) => ({ row: entry.row, of: firstCause(entry) }));
  const followersOf = groupBy(followers, 'of');

  function leftOutWith(entry) {
    const numbers = columnOf(followersOf(entry), 'row');
    if (numbers.length === 0) return [];
    if (numbers.length === 1) return [`This also holds back row ${numbers[0]}.`];
    const more = numbers.length > ROWS_LISTED ? [`${numbers.length - ROWS_LISTED} more`] : [];
    return [`This also holds back rows ${inWords([...numbers.slice(0, ROWS_LISTED), ...more])}.`];
  }
  return faulty
    .filter(({ cause }) => !cause)
    .map((entry) => ({ row: entry.row, message: [...entry.faults, ...leftOutWith(entry)].join(' ') }));
}

function reportOf({ rows, ignoredColumns, needs }, { items, totals }) {
  const [created, updated, unchanged] = ['created', 'updated', 'unchanged'].map((wanted) =>
    items.filter(({ outcome }) => outcome === wanted),
  );
  const faulty = rows.filter((row) => !isSound(row));
  return {
    counts: { created: created.length, updated: updated.length, unchanged: unchanged.length, ...totals },
    errors: errorsOf(faulty),
    skipped: faulty.length,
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

/** All that a plan would change, and the rows that it leaves out. New records' ids differ each time, so they don't count. */
async function factsOf({ rows }, { items }) {
  const changed = items.filter(({ outcome }) => outcome !== 'unchanged');
  return [
    await mapInTurn(changed, ({ row, before, describe }) => JSON.stringify([row, before?.id, describe()])),
    columnOf(
      rows.filter((row) => !isSound(row)),
      'row',
    ),
  ];
}

const zeroed = (counts) => Object.fromEntries(Object.keys(counts).map((name) => [name, 0]));

/**
 * Previews a file, or with `commit` stores it in one transaction: all of it, or with `skipInvalid` its good rows.
 * A commit with `ifMatch` is refused unless it would do just what the preview with that `etag` showed.
 *
 * `prepare(scope)` gives what the file must be read with.
 * `plan(scope, rows, options)` adds to the rows' faults, and returns { items, totals? }, where an item is
 * { row, name, outcome, before?, describe() }. `store(tx, plan)` carries that out.
 */
export async function runImport(core, user, { subject, prepare, plan, store }, bytes, options) {
  const { commit = false, skipInvalid, ifMatch } = options;
  const fileHash = sha256(bytes);
  const sheet = await readSheetOf(subject, bytes, {
    ...options,
    ...(prepare && (await core.read(user, prepare))),
  });

  return (commit ? core.write : core.read)(user, async (scope) => {
    const planned = await plan(scope, sheet.rows, options);
    const { counts, ...report } = reportOf(sheet, planned);
    const preview = tagged({ ...counts, ...report, preview: true, stored: false }, [
      fileHash,
      await factsOf(sheet, planned),
    ]);
    if (!commit) return preview;
    if (ifMatch) enforce(staleRefusal(ifMatch, preview));

    const stored = report.errors.length === 0 || Boolean(skipInvalid);
    if (stored && counts.created + counts.updated > 0) {
      await store(scope, planned);
      scope.audit(`${subject}.imported`, { ...counts, skipped: report.skipped, sha256: fileHash });
    }
    return {
      ...counts,
      ...report,
      ...(!stored && { ...zeroed(counts), changes: [] }),
      preview: false,
      stored,
    };
  });
}
