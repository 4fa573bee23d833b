// SQLSTATE codes: https://www.postgresql.org/docs/current/errcodes-appendix.html

import pg from 'pg';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as on a standby during a failover
  '28', // invalid authorization
  '3D', // unknown database
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '55000', // database not accepting connections
  '57', // operator intervention
];

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg's own connection errors have no code.
const POOL_TIMEOUT_MESSAGE = 'timeout exceeded when trying to connect';
const CONNECTION_MESSAGE_PREFIXES = [
  'Client has encountered a connection error',
  'Client was closed',
  'Connection terminated',
  'Query read timeout',
  'timeout expired',
  POOL_TIMEOUT_MESSAGE,
];

function hasSqlState(error, prefix) {
  return error instanceof pg.DatabaseError && error.code.startsWith(prefix);
}

export function isDataException(error) {
  return hasSqlState(error, '22');
}

export function isForeignKeyViolation(error) {
  return hasSqlState(error, '23503');
}

export function isUniqueViolation(error) {
  return hasSqlState(error, '23505');
}

export function isPoolTimeout(error) {
  return error.message === POOL_TIMEOUT_MESSAGE;
}

/** Returns whether error is a failure of the database that a later retry can overcome. */
export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => hasSqlState(error, prefix)) ||
    NETWORK_ERROR_CODES.has(error.code) ||
    error.syscall === 'connect' ||
    CONNECTION_MESSAGE_PREFIXES.some((prefix) => error.message.startsWith(prefix))
  );
}
