import { isDatabaseAway, isDiskFull } from '../core/faults.js';
import { OperatorError } from '../core/operatorError.js';

const ADVICE = [
  [/^(EACCES|EPERM|EROFS)$/, ({ path }) => `This user may not use ${path}. Check its owner and permissions.`],
  [/^(ENOENT|ENOTDIR|EEXIST|EISDIR)$/, ({ path }) => `${path} cannot be used. Check the path.`],
  [
    /^SQLITE_(CANTOPEN|READONLY|PERM)/,
    () => 'The database cannot be opened. Check its path, and that this user owns it and its folder.',
  ],
  [/^SQLITE_(NOTADB|CORRUPT)/, () => "This is not a plant's database, or it is damaged. Use a backup."],
  [/^SQLITE_BUSY/, () => 'Another program has locked the database. Close it and try again.'],
  [/^28...$/, () => 'PostgreSQL refused the user or the password in its address.'],
  [/^3D000$/, () => 'PostgreSQL has no database of that name. Make it with createdb.'],
  [/^42501$/, () => 'The PostgreSQL user lacks rights. Make it the owner of the database.'],
  [
    /^ERR_DLOPEN_FAILED$/,
    () => 'The SQLite driver was built for another Node.js. Install Work Permit again.',
  ],
];

/** A sentence for a fault that the operator can mend, or undefined for a fault in the program. */
export function explain(error) {
  if (error instanceof OperatorError) return error.message;
  if (isDiskFull(error)) return 'The disk is full. Free some space and try again.';
  if (isDatabaseAway(error)) {
    return `PostgreSQL does not answer (${error.code ?? 'no connection'}). Check its address, and that it is running.`;
  }
  const [, advise] = ADVICE.find(([codes]) => codes.test(error.code)) ?? [];
  if (advise) return advise(error);
  // Knex puts the statement before the database's own words.
  return error.code && `This could not be done (${error.code}): ${error.message.split(' - ').at(-1)}.`;
}
