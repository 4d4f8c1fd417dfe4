import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'data-export');

export function eraseArchive(): void {
  if (folder().exists) folder().delete();
}

/** Downloads a ZIP straight to disk and offers it in the share sheet. */
export async function deliverArchive(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  eraseArchive();
  folder().create();
  const file = await File.downloadFileAsync(url, new File(folder(), fileName), { headers }).catch(
    (error: unknown) => {
      // Android leaves what it had received.
      eraseArchive();
      throw error;
    },
  );
  // The file stays until the next download or sign-out: the app that takes it may read it later.
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
