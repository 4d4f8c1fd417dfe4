import { z } from 'zod';
import { newClientId } from '@/lib/ids';
import { createAccountStore } from '@/lib/storage/account-store';
import type { PhotoKey } from '@/stores/photos/keys';

/** `photoUrl` is a `PhotoKey` until the photo has been sent. */
const content = z.object({ text: z.string(), photoUrl: z.string().nullable() });
const attempt = content.extend({ id: z.string() });
/** `attempt` is what was last sent without an acknowledgement. It may have arrived. */
const draft = content.extend({ attempt: attempt.nullable() });
export type ChatDraft = z.output<typeof draft>;

const BLANK: ChatDraft = { text: '', photoUrl: null, attempt: null };

const useChatDrafts = createAccountStore({
  name: 'chat-drafts',
  schema: z.object({ version: z.literal(1), drafts: z.record(z.string(), draft) }),
  initial: { version: 1, drafts: {} },
});

export function chatDraftPhotos(): PhotoKey[] {
  return Object.values(useChatDrafts.getState().drafts).flatMap(({ photoUrl }) => photoUrl ?? []);
}

export function useChatDraft(conversationId: string): ChatDraft {
  return useChatDrafts(({ drafts }) => drafts[conversationId] ?? BLANK);
}

export function readDraft(conversationId: string): ChatDraft {
  return useChatDrafts.getState().drafts[conversationId] ?? BLANK;
}

export function editDraft(conversationId: string, changes: Partial<ChatDraft>): void {
  const next = { ...readDraft(conversationId), ...changes };
  const { [conversationId]: _former, ...others } = useChatDrafts.getState().drafts;
  const isBlank = next.text === '' && next.photoUrl === null;
  useChatDrafts.setState({ drafts: isBlank ? others : { ...others, [conversationId]: next } });
}

/** Sending the same thing again keeps its id, so it cannot arrive twice. */
export function beginAttempt(conversationId: string): z.output<typeof attempt> {
  const { text, photoUrl, attempt: last } = readDraft(conversationId);
  const isSame = last?.text.trim() === text.trim() && last.photoUrl === photoUrl;
  const next = { id: isSame ? last.id : newClientId(), text, photoUrl };
  editDraft(conversationId, { attempt: next });
  return next;
}

/** Takes a message that has arrived out of its draft, and leaves whatever was added since. */
export function settleAttempt(conversationId: string, messageId: string): void {
  const { text, photoUrl, attempt: sent } = readDraft(conversationId);
  if (sent?.id !== messageId) return;
  editDraft(conversationId, {
    text: text.startsWith(sent.text) ? text.slice(sent.text.length).trimStart() : text,
    photoUrl: photoUrl === sent.photoUrl ? null : photoUrl,
    attempt: null,
  });
}
