import type { Reply } from '@/lib/api/client';
import type { FileUpload } from './types';

export async function sendFile(
  uri: string,
  { url, headers, signal, onProgress }: FileUpload,
): Promise<Reply> {
  const form = new FormData();
  form.append('file', await (await fetch(uri, { signal })).blob(), 'photo.jpg');

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload did not finish.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
