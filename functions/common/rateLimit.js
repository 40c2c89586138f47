import { createRefusal } from './callable.js';

/** Returns the milliseconds until `limit` allows another request, which is 0 when it allows one now. */
function getRetryDelay(requestTimes, { maxCount, windowMs }, currentTime) {
  const oldestCountedTime = requestTimes.at(-maxCount);
  return oldestCountedTime === undefined ? 0 : Math.max(0, oldestCountedTime + windowMs - currentTime);
}

/**
 * Counts one request under `key`, or throws `rateLimited` with `retryAfterSeconds` when one of the sliding windows in
 * `limits` (`[{ maxCount, windowMs }]`) is full.
 */
export function enforceRateLimit({ firestore, getTime }, key, limits) {
  const reference = firestore.collection('rateLimits').doc(key);
  const longestWindowMs = Math.max(...limits.map((limit) => limit.windowMs));

  return firestore.runTransaction(async (transaction) => {
    const storedTimes = (await transaction.get(reference)).get('requestTimes') ?? [];
    const currentTime = getTime();
    const requestTimes = storedTimes.filter((time) => time > currentTime - longestWindowMs);
    const retryDelay = Math.max(...limits.map((limit) => getRetryDelay(requestTimes, limit, currentTime)));
    if (retryDelay > 0) {
      throw createRefusal('resource-exhausted', 'rateLimited', 'The request rate limit is reached.', {
        retryAfterSeconds: Math.ceil(retryDelay / 1000),
      });
    }
    transaction.set(reference, {
      requestTimes: [...requestTimes, currentTime],
      expiresAt: new Date(currentTime + longestWindowMs),
    });
  });
}
