import { chatApi, type Message } from '@dos/core/api/chat';
import { limits } from '@dos/core/limits';
import { textLength } from '@dos/core/text';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { useSinglePhoto, type SinglePhoto } from '@/hooks/photos/use-single-photo';
import { refresh } from '@/lib/api/cache';
import { isRefusal } from '@/lib/api/failures';
import { showFailure } from '@/lib/toast';
import {
  beginAttempt,
  editDraft,
  settleAttempt,
  useChatDraft,
  type ChatDraft,
} from '@/stores/chat/drafts';
import { sendMessage } from './send-message';

interface Composer {
  draft: ChatDraft;
  photo: SinglePhoto;
  length: number;
  canSend: boolean;
  setText: (text: string) => void;
  removePhoto: () => void;
  send: () => void;
}

/** What is typed stays in the draft until the server has it. */
export function useComposer(conversationId: string, messages: Message[] | undefined): Composer {
  const draft = useChatDraft(conversationId);
  const photo = useSinglePhoto((photoUrl) => editDraft(conversationId, { photoUrl }));
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const attempt = beginAttempt(conversationId);
      await sendMessage({ type: 'message:send', conversationId, ...attempt });
      settleAttempt(conversationId, attempt.id);
    },
    onSuccess: () => void askForNotifications(),
    onError: (error) => {
      showFailure(error);
      if (isRefusal(error, 'forbidden', 'not_found')) void refresh(chatApi.read, chatApi.list);
    },
  });

  // Its acknowledgement was lost, but catching up shows that it arrived.
  const arrivedId = messages?.find(({ id }) => id === draft.attempt?.id)?.id;
  useEffect(() => {
    if (arrivedId) settleAttempt(conversationId, arrivedId);
  }, [conversationId, arrivedId]);

  const length = textLength(draft.text.trim());
  const hasContent = length > 0 || draft.photoUrl !== null;
  const isUploading = photo.previewUrl !== undefined || photo.progress !== null;
  return {
    draft,
    photo,
    length,
    canSend: hasContent && length <= limits.message && !isUploading && !isPending,
    setText: (text) => editDraft(conversationId, { text }),
    removePhoto: () => {
      photo.cancel();
      editDraft(conversationId, { photoUrl: null });
    },
    send: () => mutate(),
  };
}
