/**
 * A failed call to the server. `reason` is the server's reason for a refusal, or `timeout`, `unreachable`, `signedOut`
 * or `unknown`. `details` holds the values that came with a refusal.
 */
export class ServiceError extends Error {
  constructor(reason, { details = {}, cause } = {}) {
    super(`The service call failed with reason "${reason}".`, { cause });
    this.name = 'ServiceError';
    this.reason = reason;
    this.details = details;
  }
}

/** Rejects with the reason `timeout` unless `promise` settles within `timeoutMs`. It does not cancel the operation. */
export function rejectOnTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new ServiceError('timeout')), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
