import { DOCUMENT_FACTS } from '../companies/standing.js';
import { groupBy, indexById, rowsWhereIn } from '../db/rows.js';

export const usersQuery = (db) =>
  db('users')
    .join('companies', 'companies.id', 'users.companyId')
    .select('users.*', 'companies.name as companyName', 'companies.type as companyType');

/** A row of `usersQuery`, without its secrets. */
export const userOf = ({ passwordHash, companyType, searchText, revision, ...user }) => ({
  ...user,
  external: companyType === 'external',
  hasPassword: Boolean(passwordHash),
});

export async function loadUser(db, id) {
  const row = await usersQuery(db).where('users.id', id).first();
  return row && userOf(row);
}

export const qualificationsOf = async (db, userIds) =>
  groupBy(
    await rowsWhereIn(db('qualifications').select('userId', ...DOCUMENT_FACTS), 'userId', userIds),
    'userId',
  );

/** People as the eligibility rule needs them, by id. */
export async function loadWorkers(db, ids) {
  const people = await rowsWhereIn(
    db('users').select('id', 'name', 'companyId', 'roles', 'active', 'barred'),
    'id',
    ids,
  );
  const held = await qualificationsOf(db, ids);
  return indexById(people.map((person) => ({ ...person, qualifications: held(person.id) })));
}

/** Narrows a query on users to those with one of the roles. No role's name is part of another's. */
export const withRole = (query, ...roles) =>
  query.where((any) => roles.forEach((role) => any.orWhere('users.roles', 'like', `%"${role}"%`)));

export const activeHoldersOf = (db, ...roles) =>
  db('users')
    .where({ active: true })
    .modify(withRole, ...roles)
    .select('id', 'name', 'roles', 'companyId');

export const contactsOf = (db, ids) =>
  rowsWhereIn(db('users').select('id', 'name', 'phone').orderBy('name'), 'id', ids);
