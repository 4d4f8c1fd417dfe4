import { push } from '@/hooks/inbox/push/local-push';
import { eraseArchive } from '@/lib/device/archive';
import { eraseShownPhotos } from '@/lib/device/images/shown-photos';
import { forgetOpeningLink } from '@/lib/device/opening-link';
import { eraseSharedPdf } from '@/lib/device/pdf/share-pdf';
import { eraseShelf, shelfPrefix } from '@/lib/storage/account-rows';
import { clearDormant } from '@/stores/account/dormant-accounts';
import { expireSession } from '@/stores/account/session-lifecycle';
import { eraseAccountPhotos } from '@/stores/photos/cleanup';

/** Erases the drafts, queued edits and photos that outlast a session. */
export async function eraseAccountWork(userId: string): Promise<void> {
  await Promise.all([
    eraseShelf(shelfPrefix(userId, 'store')),
    eraseAccountPhotos(userId),
    eraseSharedPdf(),
    // Chat photos are among them.
    eraseShownPhotos(),
  ]);
  eraseArchive();
  await clearDormant(userId);
}

/** Ends the session and erases all that the account left on this phone. */
export async function forgetAccount(userId: string): Promise<void> {
  await expireSession();
  forgetOpeningLink();
  await Promise.all([eraseAccountWork(userId), push.clear()]);
}
