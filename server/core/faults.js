const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|EDQUOT|53100)$/;
// The numbers are PostgreSQL's: a broken connection, too many of them, and a server that is stopping or starting.
const NO_DATABASE =
  /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.)$/;
// Neither pg nor Knex gives these a code.
const NO_CONNECTION = /Connection terminated|not queryable|timeout expired|Timeout acquiring a connection/;

export const isDiskFull = ({ code }) => DISK_FULL.test(code);

export const isDatabaseAway = ({ code, message }) => NO_DATABASE.test(code) || NO_CONNECTION.test(message);

/** What may be logged of a fault. A database's own words can quote a record, so its code stands for them. */
export function describeFault(error) {
  const { code, name, message, stack = '' } = error;
  if (isDiskFull(error)) return `The database's disk is full or failing (${code}).`;
  if (isDatabaseAway(error)) return `The database does not answer (${code ?? 'no connection'}).`;
  const trail = stack.split('\n').filter((line) => line.startsWith('    at '));
  return [code ? `${name} ${code}` : `${name}: ${message}`, ...trail].join('\n');
}
