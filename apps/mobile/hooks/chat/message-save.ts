import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { navigationRef } from '@/lib/navigation-ref';
import { settleAttempt } from '@/stores/chat/drafts';
import { sendMessage } from './send-message';

interface OutgoingMessage {
  id: string;
  conversationId: string;
  text: string;
  photoUrl: string | null;
}

/** A conversation has one message on its way at a time, so the save goes by the conversation's id. */
export const messageSave: SaveKind<OutgoingMessage, true> = {
  name: 'message',
  send: (message, ticket) =>
    sendMessage({ type: 'message:send', ticket, ...message }).then(() => true),
  read: async () => true,
  onSaved: (_, { input }) => settleAttempt(input.conversationId, input.id),
  title: () => t('saving.titles.message'),
  reopen: ({ id }) => navigationRef.navigate('Thread', { conversationId: id }),
};
