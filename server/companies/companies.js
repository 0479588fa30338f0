import { enforce, hasRole, nameKey, onlyFor, Refusal } from '#rules';
import { touchUsers } from '../auth/sessions.js';
import { differences } from '../core/audit.js';
import { referenced, requireUnique } from '../core/references.js';
import { insertRecord, updateRecord } from '../db/rows.js';
import { searchTextOf } from '../db/search.js';
import { touchPermits } from '../permits/load.js';
import { companyFamily } from './standing.js';
import { followStatus } from './status.js';

/** What a safety officer may change. The rest of a company's record is the administrator's. */
const STANDING_FIELDS = ['status', 'statusReason', 'permitTypeIds', 'areaIds'];

const keysOf = ({ name }) => ({ nameKey: nameKey(name), searchText: searchTextOf(name) });

async function checkCompany(db, company) {
  const { id, parentId, sponsorId } = company;
  const message = 'Another company already has this name.';
  await requireUnique(db('companies'), {
    where: { nameKey: nameKey(company.name) },
    ownId: id,
    fieldName: 'name',
    message,
  });
  await referenced(db('permitTypes'), company.permitTypeIds, 'permitTypeIds', 'permit type');
  await referenced(db('areas'), company.areaIds, 'areaIds', 'area');
  const staff = db('users').whereIn('companyId', db('companies').where({ type: 'internal' }).select('id'));
  await referenced(staff, sponsorId, 'sponsorId', 'member of the plant staff');
  await referenced(db('companies'), parentId, 'parentId', 'company');
  if (id && parentId && (await companyFamily(db, id)).includes(parentId)) {
    throw Refusal.ofField(
      'bad_reference',
      'parentId',
      'A company cannot work under itself or its own subcontractor.',
    );
  }
}

export async function createCompany(tx, fields) {
  const company = {
    ...fields,
    status: fields.status ?? (fields.type === 'external' ? 'pending' : 'approved'),
  };
  await checkCompany(tx.db, company);
  const { id } = await insertRecord(tx.db, 'companies', { ...company, ...keysOf(company) });
  const { name, type, status } = company;
  tx.audit('company.created', { subjectId: id, name, companyType: type, status });
  return id;
}

export async function updateCompany(tx, before, changes) {
  const { db, user } = tx;
  const changed = differences(before, changes);
  const isStandingOnly = Object.keys(changed).every((name) => STANDING_FIELDS.includes(name));
  enforce(!isStandingOnly && !hasRole(user, 'administrator') && onlyFor('an administrator'));
  if (changed.type && (await db('users').where({ companyId: before.id }).first())) {
    throw Refusal.ofField(
      'in_use',
      'type',
      'A company that has people cannot change between internal and external.',
    );
  }
  const staff = db('users').where({ companyId: before.id, active: true });
  if (changed.active?.to === false && before.type === 'internal' && (await staff.first())) {
    throw new Refusal(
      'in_use',
      `${before.name} is the plant's own company, and cannot be archived while it has active people.`,
    );
  }

  const after = { ...before, ...(changed.status && { statusReason: null }), ...changes };
  await checkCompany(db, after);
  await updateRecord(db, 'companies', before.id, {
    ...changes,
    statusReason: after.statusReason,
    ...keysOf(after),
  });
  tx.audit('company.changed', { subjectId: before.id, changes: changed });
  if (changed.name) await touchUsers(tx, { companyId: before.id });

  const familyIds = await companyFamily(db, before.id);
  await touchPermits(tx, (permits) => permits.whereIn('companyId', familyIds));
  if (changed.status)
    await followStatus(tx, after, { familyIds, wasSuspended: before.status === 'suspended' });
}
