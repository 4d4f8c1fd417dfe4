import type { Message } from '@dos/core/api/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { serverSocket } from '@/lib/socket/socket';

function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

function useIsSocketReady(): boolean {
  return useSyncExternalStore(subscribeToSocket, () => serverSocket.isReady);
}

function subscribeToSocket(onChange: () => void): () => void {
  return serverSocket.subscribe(onChange);
}

/** Marks the messages in view as read, while they are in front of the user. Newest first. */
export function useReadMarks(inView: Message[]): void {
  const account = useAccount();
  const canReport = [useIsFocused(), useIsAppActive(), useIsSocketReady()].every(Boolean);
  const oldestUnread = inView.findLast(
    ({ senderId, readAt }) => senderId !== account.id && !readAt,
  );
  const conversationId = oldestUnread?.conversationId;
  const fromSeq = oldestUnread?.seq;
  const upToSeq = inView[0]?.seq;

  useEffect(() => {
    if (!canReport || !conversationId) return;
    serverSocket.send({ type: 'message:read', conversationId, fromSeq, upToSeq });
  }, [canReport, conversationId, fromSeq, upToSeq]);
}
