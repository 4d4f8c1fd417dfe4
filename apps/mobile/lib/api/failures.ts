import { ERROR_STATUS, Refusal, type ErrorCode } from '@dos/core/api/errors';
import { t } from 'i18next';

/** The server could not be reached, or its reply was lost. */
export class OfflineError extends Error {
  constructor() {
    super(t('common.offline'));
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

/** The server read the request and said no, so sending it again would not help. */
export function isFinal(error: unknown): error is Refusal {
  if (!isRefusal(error)) return false;
  const status = ERROR_STATUS[error.code];
  return status < 500 && status !== 401 && status !== 429;
}

/** The stored record, if an edit was refused because another had changed the same field. */
export function currentIn(error: unknown): unknown {
  return isRefusal(error, 'conflict') ? error.details.current : undefined;
}

export function failureMessage(error: unknown): string {
  return error instanceof Refusal || error instanceof OfflineError
    ? error.message
    : t('common.unexpected');
}
