import { Share } from 'react-native';

/** Opens the share sheet. Android ignores `url`, so the link goes in the text. */
export async function shareLink(text: string, url: string): Promise<void> {
  await Share.share({ message: `${text} ${url}` });
}
