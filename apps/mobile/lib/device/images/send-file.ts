import { File, UploadType } from 'expo-file-system';
import type { Reply } from '@/lib/api/client';
import type { FileUpload } from './types';

/** Posts a file as the multipart field `file`. `fetch` cannot report upload progress. */
export async function sendFile(
  uri: string,
  { url, headers, signal, onProgress }: FileUpload,
): Promise<Reply> {
  const { status, body } = await new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    // A background session waits silently for a connection, where we want to offer Retry.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, text: body };
}
