import { Image } from 'expo-image';
import { eraseArchive } from './export/archive';
import { forgetOpeningLink } from './opening-link';
import { eraseSharedPdf } from './pdf/share-pdf';
import { eraseAccountPhotos } from './photos/cleanup';
import { push } from './push/local-push';
import { expireSession } from './session-lifecycle';
import { eraseShelf, shelfPrefix } from './storage/account-rows';

/** Ends the session and erases all that the account left on this phone. */
export async function forgetAccount(userId: string): Promise<void> {
  await expireSession();
  forgetOpeningLink();
  await Promise.all([
    eraseShelf(shelfPrefix(userId, 'store')),
    eraseAccountPhotos(userId),
    eraseSharedPdf(),
    // Chat photos are among them.
    Image.clearDiskCache(),
    push.clear(),
  ]);
  eraseArchive();
}
