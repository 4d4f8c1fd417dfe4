import type { Endpoint } from './endpoint';

/** What a `changed` frame can be about. The comments say whose id it carries, if not its own. */
export type Subject =
  | 'account'
  /** The user's. */
  | 'export'
  /** The user's. */
  | 'inbox'
  /** The dog's. */
  | 'favourite'
  /** The dog's. */
  | 'pass'
  /** Someone whom the user has blocked or unblocked. */
  | 'person'
  | 'dog'
  /** The dog's. */
  | 'health'
  | 'invite'
  | 'friendship'
  | 'conversation'
  | 'walk'
  | 'business'
  | 'review';

export interface Change {
  subject: Subject;
  id: string;
}

type IdSource = 'me' | `params.${string}` | `reply.${string}`;
type Declaration = Partial<Record<Subject, IdSource>>;

const NOBODY_HEARS: Declaration = {};

/**
 * What each writing operation changes, and where the record's id is found. The server tells that
 * record's audience, and the app fetches again the reads that show it.
 */
export const WRITES: Partial<Record<`${Endpoint['method']} /${string}`, Declaration>> = {
  'POST /auth/code': NOBODY_HEARS,
  'POST /auth/verify': NOBODY_HEARS,
  'POST /auth/sign-out': NOBODY_HEARS,
  'POST /auth/sign-out-others': NOBODY_HEARS,
  'PATCH /me': { account: 'me' },
  // Its sockets close, and the purge tells those who shared a record with it.
  'DELETE /me': NOBODY_HEARS,
  'POST /me/export': { export: 'me' },
  'PUT /me/device': NOBODY_HEARS,
  'POST /notifications/read': { inbox: 'me' },

  'POST /media': NOBODY_HEARS,
  'POST /geocode': NOBODY_HEARS,
  'POST /saves/:id/close': NOBODY_HEARS,

  'POST /dogs': { dog: 'reply.id' },
  'PATCH /dogs/:id': { dog: 'params.id' },
  'DELETE /dogs/:id': { dog: 'params.id' },

  'PUT /favourites/:dogId': { favourite: 'params.dogId' },
  'DELETE /favourites/:dogId': { favourite: 'params.dogId' },
  'PUT /passes/:dogId': { pass: 'params.dogId' },
  'DELETE /passes/:dogId': { pass: 'params.dogId' },
  'PUT /me/visiting': { account: 'me' },
  'DELETE /me/visiting': { account: 'me' },

  'POST /dogs/:id/health': { health: 'params.id' },
  'PATCH /dogs/:id/health/:entryId': { health: 'params.id' },
  'DELETE /dogs/:id/health/:entryId': { health: 'params.id' },

  'POST /dogs/:id/carers': { invite: 'reply.id' },
  'DELETE /dogs/:id/carers/:carerId': { dog: 'params.id' },
  'POST /dogs/:id/transfer': { dog: 'params.id' },
  'POST /invites/:id/accept': { invite: 'params.id', dog: 'reply.id' },
  'POST /invites/:id/decline': { invite: 'params.id' },

  'POST /friendships': { friendship: 'reply.id' },
  'POST /friendships/:id/accept': { friendship: 'params.id' },
  'POST /friendships/:id/decline': { friendship: 'params.id' },
  'POST /friendships/:id/cancel': { friendship: 'params.id' },

  'PUT /blocks/:userId': { person: 'params.userId' },
  'DELETE /blocks/:userId': { person: 'params.userId' },
  'POST /reports': NOBODY_HEARS,

  'POST /walks': { walk: 'reply.id' },
  'POST /walks/:id/join': { walk: 'params.id' },
  'POST /walks/:id/leave': { walk: 'params.id' },
  'POST /walks/:id/cancel': { walk: 'params.id' },
  'DELETE /walks/:id/participants/:userId': { walk: 'params.id' },

  'POST /businesses': { business: 'reply.id' },
  'PATCH /businesses/:id': { business: 'params.id' },
  'DELETE /businesses/:id': { business: 'params.id' },
  // A frame for each tap would tell the owner when someone looked. Statistics are counts by day.
  'POST /businesses/:id/taps': NOBODY_HEARS,
  'PUT /businesses/:id/subscription': { business: 'params.id' },
  'POST /businesses/:id/announcements': { business: 'params.id' },
  'PUT /businesses/:id/review': { business: 'params.id' },
  'DELETE /reviews/:id': { review: 'params.id' },
  'PUT /reviews/:id/reply': { review: 'params.id' },
};

interface Call {
  me?: string;
  params?: unknown;
  reply?: unknown;
}

function idAt(source: IdSource, call: Call): string | undefined {
  if (source === 'me') return call.me;
  const [part, field] = source.split('.') as ['params' | 'reply', string];
  return (call[part] as Partial<Record<string, string>> | undefined)?.[field];
}

/** What one call changes. An id is undefined if the call has not given it, as before its reply. */
export function changesOfCall(
  { method, path }: Endpoint,
  call: Call,
): { subject: Subject; id: string | undefined }[] {
  const declared = WRITES[`${method} ${path}` as keyof typeof WRITES] ?? NOBODY_HEARS;
  return Object.entries(declared).map(([subject, source]) => ({
    subject: subject as Subject,
    id: idAt(source, call),
  }));
}
