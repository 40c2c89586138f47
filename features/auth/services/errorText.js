/** The failures after which the same request can succeed. */
const RETRYABLE_REASONS = ['timeout', 'unreachable', 'mailFailed', 'unknown'];

export function isRetryable(error) {
  return RETRYABLE_REASONS.includes(error.reason ?? 'unknown');
}

/** Returns the message of a `ServiceError`. `t` translates the auth namespace. */
export function describeError(t, { reason, details = {} }) {
  if (reason === 'codeWrong' && details.remainingAttemptCount === 0) return t('error.codeVoided');
  return t([`error.${reason}`, 'error.unknown'], {
    attempts: details.remainingAttemptCount,
    minutes: Math.ceil(details.retryAfterSeconds / 60),
  });
}
