import { limits } from '@dos/core/limits';
import { addHours } from 'date-fns/addHours';
import { sql, type SQL } from 'drizzle-orm';
import { carers } from '../db/schema/carers';
import { dogs } from '../db/schema/dogs';
import { isVisibleTo } from './people';

// The predicates are for queries on `carers`.

const INVITE_HOURS = limits.inviteDays * 24;

export function inviteExpiry(invitedAt: Date): string {
  return addHours(invitedAt, INVITE_HOURS).toISOString();
}

export function isOpenInvite(now: Date): SQL {
  const oldest = addHours(now, -INVITE_HOURS).toISOString();
  return sql`(${carers.status} = 'pending' and ${carers.invitedAt} > ${oldest})`;
}

/** A suspended co-carer keeps their place, since the suspension may be lifted. */
export const isCoCarer = sql`(${carers.status} = 'active' and exists (
  select from users carer_user
  where carer_user.id = ${carers.userId} and carer_user.deleted_at is null))`;

/** It went to the viewer's own number, from an owner that they may see. Join `dogs`. */
export function isAddressedTo(viewerId: string): SQL {
  return sql`(
    ${carers.invitedPhone} = (select invitee.phone from users invitee where invitee.id = ${viewerId})
    and ${isVisibleTo(viewerId, dogs.ownerId)})`;
}
