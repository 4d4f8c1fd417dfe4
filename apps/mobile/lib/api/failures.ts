import { Refusal, type ErrorCode } from '@dos/core/api/errors';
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

export function failureMessage(error: unknown): string {
  return error instanceof Refusal || error instanceof OfflineError
    ? error.message
    : t('common.unexpected');
}
