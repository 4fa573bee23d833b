import { isDatabaseUnavailable } from '../models/databaseErrors.js';

function formatFailure(error) {
  if (isDatabaseUnavailable(error)) {
    // The error for a host name with several addresses has a code and no message.
    return `The database at DATABASE_URL is unavailable (${error.message || error.code})`;
  }
  return error.message;
}

/** Runs the main function of a process. A failure prints its message and sets exit code 1. */
export default async function runCommand(runMain) {
  try {
    await runMain();
  } catch (error) {
    console.error(formatFailure(error));
    process.exitCode = 1;
  }
}
