import { chatApi } from '@dos/core/api/chat';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';
import { settleAttempt } from '@/stores/chat/drafts';
import { sendMessage } from './send-message';
import { threadInput } from './thread-cache';

interface OutgoingMessage {
  id: string;
  conversationId: string;
  text: string;
  photoUrl: string | null;
}

/** A conversation has one message on its way at a time, so the save goes by the conversation's id. */
export const messageSave: SaveKind<OutgoingMessage, true> = {
  name: 'message',
  send: (message) => sendMessage({ type: 'message:send', ...message }).then(() => true),
  async find({ id, conversationId }) {
    const { items } = await request(chatApi.messages, threadInput(conversationId));
    return items.some((message) => message.id === id) || null;
  },
  onSaved: (_, { input }) => settleAttempt(input.conversationId, input.id),
  title: () => t('saving.titles.message'),
  reopen: ({ id }) => navigationRef.navigate('Thread', { conversationId: id }),
};
