import { isDataException } from './models/databaseErrors.js';

/**
 * Returns the fields of error that are safe to log. pino's default serializer copies every
 * property, and a pg error can carry row values (detail, where) or its client, with the password.
 */
export default function serializeError(error) {
  // The message of a data exception quotes the rejected value.
  const message = isDataException(error) ? `Data exception in ${error.routine}` : error.message;
  return {
    type: error.constructor.name,
    message,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack?.replace(error.message, () => message),
  };
}
