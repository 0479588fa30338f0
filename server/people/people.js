import { randomUUID } from 'node:crypto';
import { enforce, hasRole, inWords, nameKey, onlyFor, Refusal, rolesOpenTo, supervises } from '#rules';
import { visibleRows } from '../access/visibility.js';
import { cutOff, endAccess } from '../auth/cutOff.js';
import { endSessions } from '../auth/sessions.js';
import { differences } from '../core/audit.js';
import { referenced, requireUnique } from '../core/references.js';
import { columnOf, insertRows, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { reviewAgain } from '../documents/documents.js';
import { renamesOf } from '../evidence/names.js';
import { touchPermitsOfPeople, unfinishedPermitsOf } from '../permits/load.js';
import { activeHoldersOf } from './load.js';

const userSearchText = ({ name, email, badge }, formerNames = []) =>
  searchTextOf(name, email, badge, ...formerNames.filter((former) => former !== name));

export const ROSTER_KEEPERS = ['administrator', 'contractor_supervisor'];

/** An administrator keeps everybody, and a supervisor their own company's roster. */
const rosterRefusal = (user, companyId) =>
  hasRole(user, 'administrator') || supervises(user, companyId)
    ? null
    : onlyFor("an administrator or the company's supervisor");

/** Whoever holds a person's e-mail address can sign in, and so sign, as them. */
export const emailChangeRefusal = (user, before, { email }) =>
  before?.email && email !== undefined && email !== before.email && !hasRole(user, 'administrator')
    ? Refusal.ofField('forbidden', 'email', "Only the plant's administrator can replace an e-mail address.")
    : null;

export function rolesRefusal({ roles }, company) {
  const open = rolesOpenTo(company);
  if (roles.every((role) => open.includes(role))) return null;
  const message =
    company.type === 'external'
      ? `People of an external company can hold only these roles: ${inWords(open).replaceAll('_', ' ')}.`
      : 'Only people of an external company can be contractor supervisors.';
  return Refusal.ofField('not_eligible', 'roles', message);
}

async function checkPerson({ db, user }, person) {
  const { id: ownId, email, badge, companyId } = person;
  const [company] = await referenced(
    db('companies').modify(visibleRows, user, 'id'),
    companyId,
    'companyId',
    'company',
  );
  enforce(rosterRefusal(user, companyId) ?? rolesRefusal(person, company));
  if (email) {
    await requireUnique(db('users'), {
      where: { email },
      ownId,
      fieldName: 'email',
      message: 'Someone already has this e-mail address.',
    });
  }
  if (badge) {
    const message = `Someone at ${company.name} already has this badge.`;
    await requireUnique(db('users'), { where: { companyId, badge }, ownId, fieldName: 'badge', message });
  }
}

/** Stores people who have been checked, each with the `id` that they are to have. */
export async function insertUsers(tx, people) {
  const rows = people.map((person) => ({
    ...person,
    authId: randomUUID(),
    searchText: userSearchText(person),
  }));
  await insertRows(tx.db, 'users', rows);
  for (const { id, name, companyId, roles } of people)
    tx.audit('user.created', { subjectId: id, name, companyId, roles });
}

export async function insertUser(tx, person) {
  const id = randomUUID();
  await insertUsers(tx, [{ id, ...person }]);
  return id;
}

export async function createUser(tx, person) {
  await checkPerson(tx, person);
  return insertUser(tx, person);
}

/** A new name may mean a new person, who must inherit neither a place on a permit nor what the plant verified. */
async function guardRename(tx, person) {
  const permit = await unfinishedPermitsOf(tx.db, person.id).first('number');
  if (permit) {
    throw Refusal.ofField(
      'in_use',
      'name',
      `${person.name} is on ${permit.number}, so the name cannot change until that is closed or cancelled. Add a new worker as a new person.`,
    );
  }
  await reviewAgain(tx, person.id);
}

export async function storeUserChanges(tx, before, changes) {
  const after = { ...before, ...changes };
  if (nameKey(after.name) !== nameKey(before.name) && !hasRole(tx.user, 'administrator'))
    await guardRename(tx, before);
  const renames = (await renamesOf(tx.db, [before.id]))(before.id);
  const searchText = userSearchText(after, [...columnOf(renames, 'from'), before.name]);
  await updateRecord(tx.db, 'users', before.id, { ...changes, searchText, revision: tx.revision });
  if (!after.active || after.email !== before.email)
    await tx.db('signInCodes').where({ userId: before.id }).delete();
  tx.audit('user.changed', { subjectId: before.id, changes: differences(before, changes) });
  await touchPermitsOfPeople(tx, [before.id]);
}

/** Run after a change to a person. Someone must be left who can sign in and undo it. */
async function refuseLockOut({ db, user }, before) {
  const whoCanSignIn = (role) => activeHoldersOf(db, role).whereNotNull('email').whereNull('cutOffAt');
  if (hasRole(before, 'administrator') && !(await whoCanSignIn('administrator').first())) {
    throw new Refusal(
      'last_administrator',
      'This is the last administrator who can sign in. Give someone else that role first.',
    );
  }
  const { companyId } = before;
  if (
    supervises(user, companyId) &&
    !(await whoCanSignIn('contractor_supervisor').where({ companyId }).first())
  ) {
    throw new Refusal(
      'last_supervisor',
      "You are your company's only supervisor who can sign in. Give someone else that role first.",
    );
  }
}

export async function updateUser(tx, before, changes) {
  const after = { ...before, ...changes };
  await checkPerson(tx, after);
  enforce(emailChangeRefusal(tx.user, before, changes));
  await storeUserChanges(tx, before, changes);
  await refuseLockOut(tx, before);

  if (after.companyId !== before.companyId) {
    await tx.db('qualifications').where({ userId: before.id }).update({ companyId: after.companyId });
    await tx.db('files').where({ holderId: before.id }).update({ companyId: after.companyId });
  }
  if (before.email && !after.email) await endAccess(tx, before.id);
  if (!after.active) await endSessions(tx, before.id);
}

export async function cutOffDevices(tx, person) {
  await cutOff(tx, person.id);
  await refuseLockOut(tx, person);
}
