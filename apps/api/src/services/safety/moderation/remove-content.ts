import type { ReportTarget } from '@dos/core/api/safety';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context';
import { onlyRow, type Database } from '../../../db/database';
import { users } from '../../../db/schema/account/users';
import { businesses, reviews } from '../../../db/schema/businesses';
import { messages } from '../../../db/schema/chat';
import { dogs } from '../../../db/schema/dogs';
import { notifications } from '../../../db/schema/inbox';
import { walks } from '../../../db/schema/walks';
import { recalculateRatings } from '../../businesses/ratings';
import { signalChange } from '../../changes';
import { setPhotos } from '../../photos/attachments';
import { cancelWalksUnsigned } from '../../walks/organising';
import { resolveReports, type OpenReport } from './open-reports';

const REMOVED = 'Removed by the moderators';

interface Removal {
  id: string;
  authorId: string;
  now: Date;
}

/** Inbox items quote what they are about. */
async function removeQuotes(tx: Database, authorId: string, subjectId?: string): Promise<void> {
  await tx
    .delete(notifications)
    .where(
      and(
        eq(notifications.actorId, authorId),
        subjectId ? eq(notifications.subjectId, subjectId) : undefined,
      ),
    );
}

const REMOVERS: Record<ReportTarget, (tx: Database, removal: Removal) => Promise<void>> = {
  async user(tx, { id }) {
    await tx.update(users).set({ displayName: 'Dog owner' }).where(eq(users.id, id));
    await setPhotos(tx, id, { type: 'avatar', id }, []);
    await removeQuotes(tx, id);
  },
  // The dog stays, because deleting it would take its health record too.
  async dog(tx, { id, authorId }) {
    await tx.update(dogs).set({ notes: '', breedOther: '', isHidden: true }).where(eq(dogs.id, id));
    await setPhotos(tx, authorId, { type: 'dog', id }, []);
  },
  // The row stays, because a gap in a thread means a missed message.
  async message(tx, { id, authorId, now }) {
    const { conversationId } = onlyRow(
      await tx.update(messages).set({ text: REMOVED }).where(eq(messages.id, id)).returning(),
    );
    await setPhotos(tx, authorId, { type: 'message', id }, []);
    await removeQuotes(tx, authorId, conversationId);
    await signalChange(tx, { subject: 'conversation', id: conversationId }, now);
  },
  async walk(tx, { id, authorId, now }) {
    await tx.update(walks).set({ title: REMOVED, areaLabel: REMOVED }).where(eq(walks.id, id));
    await removeQuotes(tx, authorId, id);
    await cancelWalksUnsigned(tx, eq(walks.id, id), 'the moderators removed it', now);
  },
  async business(tx, { id, authorId }) {
    await tx.delete(businesses).where(eq(businesses.id, id));
    await removeQuotes(tx, authorId, id);
  },
  async review(tx, { id }) {
    const { businessId } = onlyRow(await tx.delete(reviews).where(eq(reviews.id, id)).returning());
    await recalculateRatings(tx, [businessId]);
  },
};

export function removeReportedContent(
  { db, clock }: Context,
  { targetType, targetId: id, content }: OpenReport,
): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    if (content) {
      if (targetType !== 'message') {
        const subject = targetType === 'user' ? 'account' : targetType;
        await signalChange(tx, { subject, id }, now);
      }
      await REMOVERS[targetType](tx, { id, authorId: content.authorId, now });
    }
    await resolveReports(tx, id, now);
  });
}
