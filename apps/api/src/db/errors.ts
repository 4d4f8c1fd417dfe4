import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATEs for a lost connection, too many connections and a server that is stopping. */
const OUTAGE_CODE =
  /^(08...|53300|57P0.|ECONN.+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;
/** node-postgres gives these no code. */
const OUTAGE_MESSAGE = /^Connection terminated|not queryable$|when trying to connect$/;
/** A full or read-only disk, as the database and as the file system report it. */
const UNWRITABLE_CODE = /^(53100|25006|ENOSPC|EDQUOT|EROFS)$/;

/** The driver's own error. Drizzle's wrapper quotes the query's parameters, so is never logged. */
export function unwrapQueryError(error: Error): NodeJS.ErrnoException {
  if (!(error instanceof DrizzleQueryError)) return error;
  // The migrator's queries are wrapped twice.
  return unwrapQueryError(error.cause ?? new Error('A query failed.'));
}

export function isDatabaseDown(error: Error): boolean {
  const { code = '', message, syscall } = unwrapQueryError(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) || syscall === 'connect';
}

export function isUnwritable(error: Error): boolean {
  return UNWRITABLE_CODE.test(unwrapQueryError(error).code ?? '');
}

/** Two transactions waited for each other, and PostgreSQL undid this one. */
export function isDeadlock(error: Error): boolean {
  return unwrapQueryError(error).code === '40P01';
}

export function isDenied(error: Error): boolean {
  return unwrapQueryError(error).code === '42501';
}

export function isUnknownColumn(error: Error): boolean {
  return unwrapQueryError(error).code === '42703';
}

/** A row that the write refers to was deleted after its access check. */
export function isDanglingReference(error: Error): boolean {
  return unwrapQueryError(error).code === '23503';
}
