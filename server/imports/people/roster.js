import { nameKey } from '#rules';
import { visibleRows } from '../../access/visibility.js';
import { eachInTurn } from '../../core/turns.js';
import { groupBy, rowsWhereIn } from '../../db/rows.js';
import { eachBatchInTurn, rowsInTurn } from '../inTurn.js';
import { tidy, withoutLeadingZeros } from '../sheets/cells.js';

const badgeKey = (companyId, badge) => `${companyId} ${nameKey(tidy(badge))}`;

/**
 * The people whom the importing user may see, to be found by e-mail or badge. Each is { id, companyId, before,
 * held }, and takes what the file says of them as `given`, `givenIn` (the row for each field) and `added`.
 */
export async function loadRoster({ db, user }, emails) {
  const visible = (table, columns) =>
    rowsInTurn(db(table).modify(visibleRows, user, 'companyId').select(columns));
  const users = await visible('users', [
    'id',
    'name',
    'email',
    'phone',
    'badge',
    'companyId',
    'roles',
    'active',
  ]);
  // A withdrawn or returned qualification counts as known too, or importing again would bring it back.
  const heldBy = groupBy(await visible('qualifications', ['id', 'userId', 'kind', 'validUntil']), 'userId');
  const takenEmails = new Set();
  await eachBatchInTurn(emails, async (batch) => {
    for (const { email } of await rowsWhereIn(db('users').select('email'), 'email', batch))
      takenEmails.add(email);
  });
  const byEmail = new Map();
  const byBadge = new Map();
  const byDigits = new Map();

  function enter(person, { email, badge }) {
    if (email) byEmail.set(email, person);
    if (badge) byBadge.set(badgeKey(person.companyId, badge), person);
  }

  await eachInTurn(users, (before) => {
    const { id, companyId, badge } = before;
    enter({ id, companyId, before, held: heldBy(id), given: {}, givenIn: {}, added: [] }, before);
    if (badge && badge !== withoutLeadingZeros(badge))
      byDigits.set(badgeKey(companyId, withoutLeadingZeros(badge)), before);
  });

  return {
    enter,
    withEmail: (email) => byEmail.get(email),
    withBadge: (companyId, badge) => (badge ? byBadge.get(badgeKey(companyId, badge)) : undefined),
    withPaddedBadge: (companyId, badge) => byDigits.get(badgeKey(companyId, badge)),
    isHiddenEmail: (email) => takenEmails.has(email) && !byEmail.has(email),
  };
}
