import { z } from 'zod';

/** Stable codes and their HTTP statuses. Clients branch on the code and show the message. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  /** No code is waiting for that number. It costs no attempt. */
  code_expired: 400,
  /** A photo that is not the editor's to attach, or an upload that expired unattached. */
  photo_unavailable: 400,
  unauthenticated: 401,
  subscription_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_reached: 409,
  /** A repeat of a create whose record has been deleted since. */
  already_deleted: 410,
  too_large: 413,
  unsupported_photo: 415,
  address_unknown: 422,
  locked: 429,
  resend_too_soon: 429,
  rate_limited: 429,
  internal: 500,
  sms_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBody = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The record as it is stored, when an edit is in conflict with it. */
  current: z.unknown().optional(),
  /** With a 401: the session ended because its account was deleted. */
  accountDeleted: z.literal(true).optional(),
  /** The server cannot say whether the text was sent. It will work if it comes. */
  mayStillArrive: z.literal(true).optional(),
  attemptsLeft: z.int().optional(),
  lockedUntil: z.string().optional(),
  retryAfterSeconds: z.int().optional(),
});

export type ErrorBody = z.output<typeof errorBody>;
export type ErrorDetails = Omit<ErrorBody, 'code' | 'message'>;

/** A "no" that users may read. Services throw it, and the app's client rebuilds it from the reply. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export function fieldRefusal(field: string, message: string): Refusal {
  return new Refusal('invalid', message, { fields: { [field]: message } });
}
