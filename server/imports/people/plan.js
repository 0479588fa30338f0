import { enforce, hasRole, nameKey, Refusal, uniqueNames, userSchema } from '#rules';
import { found, visibleRows } from '../../access/visibility.js';
import { eachInTurn } from '../../core/turns.js';
import { ownQualificationRefusal } from '../../documents/documents.js';
import { emailChangeRefusal, rolesRefusal, ROSTER_KEEPERS } from '../../people/people.js';
import { soleAuthorityOf } from '../../people/soleAuthority.js';
import { changesFrom, describeChanges, isSound } from '../changes.js';
import { mapInTurn } from '../inTurn.js';
import { RowFault } from '../sheets/faults.js';
import { MATRIX_FIELD, PEOPLE_COLUMNS } from './columns.js';
import { companyOf, personOf } from './match.js';
import { loadRoster } from './roster.js';

const DEFAULT_ROLES = ['performer'];

/** What a row says of its person. An empty cell says nothing, so it clears nothing. */
function detailsIn({ name, surname, email, phone, badge, roles }) {
  const isWhole = !surname || ` ${name} `.includes(` ${surname} `);
  const { data: fullName, error } = userSchema.shape.name.safeParse(isWhole ? name : `${name} ${surname}`);
  if (error) throw new RowFault(error.issues[0].message);
  return Object.fromEntries(
    Object.entries({ name: fullName, email, phone, badge, roles }).filter(([, value]) => value?.length),
  );
}

function checkAgreement({ given, givenIn }, details) {
  const isRespelt = (field) => field === 'name' && nameKey(given.name) === nameKey(details.name);
  const field = Object.keys(changesFrom(given, details)).find((name) => name in given && !isRespelt(name));
  if (!field) return;
  const [heading] = PEOPLE_COLUMNS.find((column) => column.field === field).headings;
  throw new RowFault(
    `Row ${givenIn[field]} has the same e-mail address or badge, but differs under "${heading}".`,
  );
}

function checkRoles(user, person, { roles }, company) {
  if (!roles) return;
  enforce(rolesRefusal({ roles }, company));
  // This also keeps the plant from losing its last administrator.
  if (person.id === user.id && !hasRole({ roles }, ...ROSTER_KEEPERS)) {
    throw new RowFault(
      'This row would take away the role that lets you import. Add it, or leave your roles empty.',
    );
  }
}

const endsAuthority = ({ before }, { roles }) =>
  before?.active && roles && hasRole(before, 'area_authority') && !hasRole({ roles }, 'area_authority');

/** `leavingIds` are the authorities whose role earlier rows take. It gains this one, if the plant can spare them. */
async function releaseAuthority({ before }, { db, leavingIds }) {
  const [first, ...others] = (await soleAuthorityOf(db, before, leavingIds)).locations;
  if (first) {
    const places = others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
    throw new RowFault(
      `This row takes the role from the only area authority at ${places}. Name another there first, or keep the role.`,
    );
  }
  leavingIds.push(before.id);
}

function qualificationsIn({ kind, term, ...values }) {
  if (!kind !== !term)
    throw new RowFault(
      'Give both the qualification and its "valid until" date, or neither. If it never expires, write "no expiry".',
    );
  if (kind?.includes('|'))
    throw new RowFault('Give one qualification on a row, and repeat the person for the next.');
  const inMatrix = Object.entries(values)
    .filter(([field, cell]) => cell && field.startsWith(MATRIX_FIELD))
    .map(([field, cell]) => ({ kind: field.slice(MATRIX_FIELD.length), ...cell }));
  return kind ? [{ kind, ...term }, ...inMatrix] : inMatrix;
}

function newQualificationsIn(values, person, user) {
  const added = [];
  for (const { kind, validUntil } of qualificationsIn(values)) {
    const isSame = (other) => other.validUntil === validUntil && nameKey(other.kind) === nameKey(kind);
    if (![person.held, person.added, added].some((known) => known.some(isSame)))
      added.push({ kind, validUntil });
  }
  if (added.length > 0) enforce(ownQualificationRefusal(user, { userId: person.id }));
  return added;
}

async function takeRow({ row, values }, context) {
  const { user, roster } = context;
  const details = detailsIn(values);
  const company = companyOf(values, context);
  const person = personOf(details, company, context);
  // The row's name can differ only in accents or case, which lists often lose.
  if (person.before) details.name = person.before.name;
  checkAgreement(person, details);
  checkRoles(user, person, details, company);
  enforce(emailChangeRefusal(user, person.before, details));
  const qualifications = newQualificationsIn(values, person, user);
  if (endsAuthority(person, details)) await releaseAuthority(person, context);

  for (const [field, value] of Object.entries(details)) {
    person.given[field] ??= value;
    person.givenIn[field] ??= row;
  }
  person.added.push(...qualifications);
  person.companyName = company.name;
  roster.enter(person, details);
  return person;
}

const spelledOut = ({ roles, ...rest }) => ({
  ...rest,
  ...(roles && { roles: roles.map((role) => role.replaceAll('_', ' ')) }),
});

function itemOf({ id, companyId, companyName, before, given, givenIn, added }) {
  const changes = before
    ? changesFrom(before, given)
    : { roles: DEFAULT_ROLES, ...given, companyId, active: true };
  const isChanged = Object.keys(changes).length + added.length > 0;
  return {
    id,
    row: givenIn.name,
    companyId,
    before,
    changes,
    added,
    name: given.name,
    outcome: before ? (isChanged ? 'updated' : 'unchanged') : 'created',
    describe: () => [
      ...(before
        ? describeChanges(PEOPLE_COLUMNS, spelledOut(before), spelledOut(changes))
        : [companyName, given.email ?? `badge ${given.badge}`, spelledOut(changes).roles.join(', ')]),
      ...added.map(({ kind, validUntil }) =>
        validUntil ? `${kind} until ${validUntil}` : `${kind}, no expiry`,
      ),
      before?.active === false && 'stays deactivated',
    ],
  };
}

/** What a sheet of people is read with: the kinds of qualification that the plant knows. */
export async function knownKinds({ db, plant }) {
  const named = await db('qualificationKinds').pluck('name');
  return { kinds: uniqueNames([...named, ...plant.settings.externalQualificationKinds]) };
}

/** What the rows would do to the plant's people. Those that can't be taken get their faults. */
export async function planPeople(scope, rows, { companyId }) {
  const { db, user } = scope;
  const companies = await db('companies').modify(visibleRows, user, 'id');
  const onlyId = companyId ?? (hasRole(user, 'administrator') ? null : user.companyId);
  const only =
    onlyId &&
    found(
      companies.find(({ id }) => id === onlyId),
      'company',
    );
  const roster = await loadRoster(
    scope,
    rows.map(({ values }) => values.email),
  );

  const people = new Set();
  const context = { db, user, companies, only, roster, leavingIds: [] };
  await eachInTurn(rows.filter(isSound), async (entry) => {
    try {
      people.add(await takeRow(entry, context));
    } catch (fault) {
      if (!(fault instanceof RowFault || fault instanceof Refusal)) throw fault;
      entry.faults.push(fault.message);
    }
  });
  const items = await mapInTurn([...people], itemOf);
  return { items, totals: { qualifications: items.reduce((sum, { added }) => sum + added.length, 0) } };
}
