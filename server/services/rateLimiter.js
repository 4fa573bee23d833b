import { createHmac } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import ApiError from '../ApiError.js';

const ACCOUNT_FAILURE_LIMIT = { keyPrefix: 'account_failure', points: 10, duration: 15 * 60 };
const ADDRESS_FAILURE_LIMIT = { keyPrefix: 'address_failure', points: 100, duration: 15 * 60 };
const REGISTRATION_LIMIT = { keyPrefix: 'registration', points: 30, duration: 60 * 60 };

function createRateLimitError(limiter, { msBeforeNext }) {
  return new ApiError(
    429,
    'rate_limited',
    `The ${limiter.keyPrefix} limit is ${limiter.points} in ${limiter.duration} seconds`,
    { retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) },
  );
}

async function requireRemainingPoints({ limiter, key }) {
  const usage = await limiter.get(key);
  if (usage?.remainingPoints === 0) {
    throw createRateLimitError(limiter, usage);
  }
}

/** Adds pointCount to a counter atomically, and throws when it had already reached its limit. */
async function addPoints({ limiter, key }, pointCount) {
  const usage = await limiter.penalty(key, pointCount);
  if (usage.consumedPoints - pointCount >= limiter.points) {
    throw createRateLimitError(limiter, usage);
  }
}

/** The counters are stored in PostgreSQL, so all instances share them. */
export default function createRateLimiter({ pool, secretKey }) {
  const createLimiter = (limit) =>
    new RateLimiterPostgres({
      ...limit,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  const accountFailureLimiter = createLimiter(ACCOUNT_FAILURE_LIMIT);
  const addressFailureLimiter = createLimiter(ADDRESS_FAILURE_LIMIT);
  const registrationLimiter = createLimiter(REGISTRATION_LIMIT);

  // An unkeyed hash of an IP address can be reversed by trying every address.
  function hashKey(...keyParts) {
    return createHmac('sha256', secretKey).update(JSON.stringify(keyParts)).digest('base64url');
  }

  /**
   * Returns the result of checkSecret(), a check without side effects of a password or code.
   * A falsy result counts as a failure. Throws a 429 error once the failure limit is reached.
   */
  async function limitFailures({ email, ipAddress }, checkSecret) {
    const counters = [
      { limiter: accountFailureLimiter, key: hashKey(email, ipAddress) },
      { limiter: addressFailureLimiter, key: hashKey(ipAddress) },
    ];
    await Promise.all(counters.map(requireRemainingPoints));

    const result = await checkSecret();

    // Concurrent guesses all pass the first check. A success adds zero points, which orders it
    // among the failures on the counter's row lock: after the limit, a correct guess gets 429 too.
    await Promise.all(counters.map((counter) => addPoints(counter, result ? 0 : 1)));
    return result;
  }

  function countRegistration({ ipAddress }) {
    return addPoints({ limiter: registrationLimiter, key: hashKey(ipAddress) }, 1);
  }

  return { limitFailures, countRegistration };
}
