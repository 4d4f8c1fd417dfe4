import { t } from 'i18next';
import { showToast } from '@/lib/toast';

/** Opens the share sheet, or copies the link in a browser that has none. */
export async function shareLink(text: string, url: string): Promise<void> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(url);
    return showToast(t('common.linkCopied'));
  }
  await navigator.share({ text, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
