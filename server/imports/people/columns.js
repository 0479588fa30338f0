import { capitalised, field, nameKey, qualificationSchema, userSchema } from '#rules';
import { code, list, text } from '../sheets/cells.js';
import { dates } from '../sheets/dates.js';
import { exactKey } from '../sheets/headings.js';

const roles = (cell, label) =>
  list(cell, label).map((role) => nameKey(role).replace(/\.$/, '').replace(/[ -]/g, '_'));

const NO_EXPIRY =
  /^(no (expiry|expiration)( date)?|never( expires)?|does(n['’]t| not) expire|non-?expiring|indefinite(ly)?|permanent|unlimited|lifetime|bezterminow[oye]|unbefristet|безстроково)\.?$/i;

/** It reads as { validUntil }, so that "never" is not taken for an empty cell. */
const LAST_DAY = {
  rule: qualificationSchema.shape.validUntil.transform((validUntil) => ({ validUntil })),
  readerFor(...column) {
    const date = dates(...column);
    return (cell, label) => (NO_EXPIRY.test(cell) ? null : date(cell, label));
  },
};

export const PEOPLE_COLUMNS = [
  {
    field: 'name',
    headings: ['Name', 'Full name', 'First name', 'Given name', 'Employee name', 'Worker name'],
    required: true,
    read: text,
    isText: true,
    width: 28,
    help: 'Required. Repeat a person on another row for each further qualification.',
    example: 'Alex Example',
  },
  {
    field: 'surname',
    headings: ['Surname', 'Last name', 'Family name'],
    rule: field.text('surname'),
    read: text,
  },
  {
    field: 'email',
    headings: ['E-mail', 'E-mail address', 'Mail'],
    read: text,
    isText: true,
    width: 30,
    help: 'Each person needs an e-mail address or a badge. Without an address they cannot sign in.',
    example: 'alex@example.com',
  },
  {
    field: 'phone',
    headings: ['Phone', 'Phone number', 'Mobile', 'Telephone', 'Tel'],
    read: code,
    isText: true,
    width: 20,
    help: 'Shown in the roll call.',
    example: '+48 600 000 001',
  },
  {
    field: 'company',
    headings: ['Company', 'Company name', 'Employer'],
    rule: field.text('company'),
    read: text,
    isText: true,
    width: 26,
    help: "A company that the plant already has. It may stay empty when you import into one company's roster.",
    example: 'Example Welding',
  },
  {
    field: 'badge',
    headings: ['Badge', 'Badge number', 'Badge no', 'Badge ID'],
    read: code,
    isText: true,
    help: 'The number of their pass, unique within their company.',
    example: '00417',
  },
  {
    field: 'roles',
    headings: ['Roles', 'Role'],
    read: roles,
    isList: true,
    width: 32,
    help: 'With | between them. If empty, a new person is a performer.',
    example: 'performer|contractor supervisor',
  },
  {
    field: 'kind',
    headings: ['Qualification', 'Qualifications', 'Qualification kind'],
    rule: qualificationSchema.shape.kind,
    read: text,
    width: 24,
    help: 'One qualification, by the name that the plant uses for it.',
    example: 'site induction',
  },
  {
    field: 'term',
    headings: ['Valid until', 'Valid to', 'Expiry date', 'Expiry', 'Expires'],
    ...LAST_DAY,
    help: 'The last day of that qualification, or "no expiry".',
    example: '2031-03-14',
  },
].map((column) => ({ rule: userSchema.shape[column.field], ...column }));

export const MATRIX_FIELD = 'term of ';

/** With the plant's `kinds` of qualification, a sheet may also be a training matrix, with a column for each. */
export function peopleColumns({ kinds = [] } = {}) {
  const usual = new Set(PEOPLE_COLUMNS.flatMap(({ headings }) => headings.map(exactKey)));
  const matrixColumns = kinds
    .filter((kind) => !usual.has(exactKey(kind)))
    .map((kind) => ({
      field: MATRIX_FIELD + kind,
      headings: ['', ' valid until', ' expiry', ' expiry date', ' expires'].map(
        (end) => capitalised(kind) + end,
      ),
      isExact: true,
      ...LAST_DAY,
    }));
  return [...PEOPLE_COLUMNS, ...matrixColumns];
}
