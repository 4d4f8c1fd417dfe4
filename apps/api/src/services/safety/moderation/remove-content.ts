import type { Subject } from '@dos/core/api/changes';
import type { ReportTarget } from '@dos/core/api/safety';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { users } from '../../../db/schema/account/users';
import { businesses, reviews } from '../../../db/schema/businesses';
import { messages } from '../../../db/schema/chat';
import { dogs } from '../../../db/schema/dogs';
import { notifications } from '../../../db/schema/inbox';
import type { CopiedItem } from '../../../db/schema/safety';
import { walks } from '../../../db/schema/walks';
import { recalculateRatings } from '../../businesses/ratings';
import { signalChange, signalWithDependants } from '../../changes';
import { notify } from '../../inbox/notify';
import { setPhotos } from '../../photos/attachments';
import { cancelWalksUnsigned } from '../../walks/organising';
import { resolveReports, type OpenReport } from './open-reports';

const REMOVED = 'Removed by the moderators';

interface Removal {
  id: string;
  authorId: string;
  copy: CopiedItem[];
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

/** The rows stay, because a gap in a thread means a missed message. */
async function removeMessages(
  tx: Database,
  { authorId, now }: Removal,
  which: SQL | undefined,
): Promise<void> {
  const removed = await tx.update(messages).set({ text: REMOVED }).where(which).returning();
  for (const { id } of removed) await setPhotos(tx, authorId, { type: 'message', id }, []);
  const conversationId = removed[0]?.conversationId;
  if (!conversationId) return;
  await removeQuotes(tx, authorId, conversationId);
  await signalChange(tx, { subject: 'conversation', id: conversationId }, now);
}

const REMOVERS: Record<ReportTarget, (tx: Database, removal: Removal) => Promise<void>> = {
  async user(tx, { id }) {
    await tx.update(users).set({ displayName: 'Dog owner' }).where(eq(users.id, id));
    await setPhotos(tx, id, { type: 'avatar', id }, []);
    await removeQuotes(tx, id);
  },
  // The dog stays, because deleting it would take its health record too.
  async dog(tx, { id, authorId, now }) {
    const [dog] = await tx
      .update(dogs)
      .set({ notes: '', breedOther: '', isHidden: true, isRemoved: true })
      .where(eq(dogs.id, id))
      .returning();
    if (!dog) return;
    await setPhotos(tx, authorId, { type: 'dog', id }, []);
    await notify(tx, {
      recipients: [dog.ownerId],
      topic: 'moderation',
      title: `${dog.name}'s profile was removed`,
      body: 'The moderators took it down after a report. You keep the health record.',
      subject: { type: 'dog', id },
      actorId: null,
      at: now,
    });
  },
  conversation: (tx, removal) =>
    removeMessages(
      tx,
      removal,
      and(
        eq(messages.conversationId, removal.id),
        eq(messages.senderId, removal.authorId),
        inArray(
          messages.sentAt,
          removal.copy.flatMap(({ sentAt }) => (sentAt ? new Date(sentAt) : [])),
        ),
      ),
    ),
  message: (tx, removal) => removeMessages(tx, removal, eq(messages.id, removal.id)),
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
    const [review] = await tx.delete(reviews).where(eq(reviews.id, id)).returning();
    if (review) await recalculateRatings(tx, [review.businessId]);
  },
  async reply(tx, { id, authorId }) {
    const [review] = await tx
      .update(reviews)
      .set({ reply: null })
      .where(eq(reviews.id, id))
      .returning();
    if (review) await removeQuotes(tx, authorId, review.businessId);
  },
};

/** What open screens are told has changed. A chat tells of its own. */
const SUBJECTS: Partial<Record<ReportTarget, Subject>> = {
  user: 'account',
  dog: 'dog',
  walk: 'walk',
  business: 'business',
  review: 'review',
  reply: 'review',
};

/** Whatever is already gone is passed over. The report's copy stays. */
export function removeReportedContent({ db, clock }: Context, report: OpenReport): Promise<void> {
  const { targetType, targetId: id, authorId, copy } = report;
  const now = clock.now();
  return db.transaction(async (tx) => {
    const subject = SUBJECTS[targetType];
    if (authorId) {
      if (subject) await signalWithDependants(tx, { subject, id }, authorId, now);
      await REMOVERS[targetType](tx, { id, authorId, copy: copy ?? [], now });
    }
    await resolveReports(tx, report, now);
  });
}

/** Lets its owner show a removed dog again. Says whether the id was such a dog's. */
export function reinstateDog({ db, clock }: Context, id: string): Promise<boolean> {
  return db.transaction(async (tx) => {
    const reinstated = await tx
      .update(dogs)
      .set({ isRemoved: false })
      .where(and(eq(dogs.id, id), dogs.isRemoved))
      .returning();
    if (reinstated.length > 0) await signalChange(tx, { subject: 'dog', id }, clock.now());
    return reinstated.length > 0;
  });
}
