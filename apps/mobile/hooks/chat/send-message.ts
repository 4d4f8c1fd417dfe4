import { Refusal } from '@dos/core/api/errors';
import type { MessageSend } from '@dos/core/api/socket';
import { onlineManager } from '@tanstack/react-query';
import { OfflineError } from '@/lib/api/failures';
import { serverSocket } from '@/lib/socket/socket';

export const RESEND_MS = 3000;

/** Resolves once the server has stored the message. A lost acknowledgement gets one resend. */
export function sendMessage(frame: MessageSend & { id: string }): Promise<void> {
  if (!onlineManager.isOnline()) return Promise.reject(new OfflineError());
  return new Promise((resolve, reject) => {
    const send = (): void => serverSocket.send(frame);
    const timers = [
      setTimeout(send, RESEND_MS),
      setTimeout(() => {
        finish(new OfflineError());
        serverSocket.check();
      }, 2 * RESEND_MS),
    ];
    const unsubscribe = serverSocket.subscribe((event) => {
      if (event.type === 'ready') send();
      if (event.type === 'closed') finish(new OfflineError());
      if (event.type === 'message:new' && event.message.id === frame.id) finish();
      if (event.type === 'error' && event.id === frame.id)
        finish(new Refusal(event.code, event.message));
    });

    function finish(error?: Error): void {
      timers.forEach(clearTimeout);
      unsubscribe();
      if (error) reject(error);
      else resolve();
    }

    if (serverSocket.isReady) send();
    else serverSocket.check();
  });
}
