import { chatApi, type Message } from '@dos/core/api/chat';
import { limits } from '@dos/core/limits';
import { textLength } from '@dos/core/text';
import { useEffect } from 'react';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { useSinglePhoto, type SinglePhoto } from '@/hooks/photos/use-single-photo';
import { FailedUploadError } from '@/hooks/saving/save-kind';
import { useSave, type Saving } from '@/hooks/saving/use-save';
import { refresh } from '@/lib/api/cache';
import { isRefusal } from '@/lib/api/failures';
import { showFailure } from '@/lib/toast';
import {
  beginAttempt,
  editDraft,
  readDraft,
  settleAttempt,
  useChatDraft,
  type ChatDraft,
} from '@/stores/chat/drafts';
import type { PhotoPlace } from '@/stores/photos/picking';
import { messageSave } from './message-save';

interface Composer {
  draft: ChatDraft;
  photo: SinglePhoto;
  length: number;
  canSend: boolean;
  saving: Saving;
  setText: (text: string) => void;
}

function isSendable({ text, photoUrl }: ChatDraft): boolean {
  const length = textLength(text.trim());
  return (length > 0 || photoUrl !== null) && length <= limits.message;
}

/** What is typed or picked stays in the draft until the server has it. */
export function useComposer(conversationId: string, messages: Message[] | undefined): Composer {
  const draft = useChatDraft(conversationId);
  const saving = useSave(messageSave, conversationId, {
    prepare: () => {
      if (!isSendable(readDraft(conversationId))) return null;
      const input = { ...beginAttempt(conversationId), conversationId };
      return { input, photoKeys: input.photoUrl ? [input.photoUrl] : [] };
    },
    // What was typed since is the next message.
    settle: () => false,
    onDone: () => void askForNotifications(),
    onFailure: (error) => {
      // The photo says why itself.
      if (!(error instanceof FailedUploadError)) showFailure(error);
      if (isRefusal(error, 'forbidden', 'not_found')) void refresh(chatApi.read, chatApi.list);
    },
  });
  const place: PhotoPlace = { screen: 'Thread', params: { conversationId } };
  const photo = useSinglePhoto(place, draft.photoUrl, (photoUrl) => {
    editDraft(conversationId, { photoUrl });
    saving.cancelIfWaiting();
  });

  // Its acknowledgement was lost, but catching up shows that it arrived.
  const arrivedId = messages?.find(({ id }) => id === draft.attempt?.id)?.id;
  useEffect(() => {
    if (arrivedId) settleAttempt(conversationId, arrivedId);
  }, [conversationId, arrivedId]);

  return {
    draft,
    photo,
    length: textLength(draft.text.trim()),
    canSend: isSendable(draft) && !saving.isSaving,
    setText: (text) => editDraft(conversationId, { text }),
    // A note is about the last attempt, which goes when the draft is cleared.
    saving: { ...saving, note: draft.attempt ? saving.note : undefined },
  };
}
