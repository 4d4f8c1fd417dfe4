import { Refusal } from '@dos/core/api/errors';
import { hasJoined, walksApi, type NewWalk, type Walk } from '@dos/core/api/walks';
import { fieldsNotIn } from '@dos/core/edits';
import { t } from 'i18next';
import type { SaveKind } from '@/hooks/saving/save-kind';
import { cacheReply } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { navigationRef } from '@/lib/navigation-ref';

type PlannedWalk = NewWalk & { id: string };

/** The server keeps an earlier try as it was, once someone has answered it. */
export class WalkAnsweredError extends Refusal {
  constructor() {
    super('conflict', t('saving.walkAnswered'));
  }
}

function isAsPlanned(walk: Walk, { inviteeIds, dogIds, areaLng, ...fields }: PlannedWalk): boolean {
  if (!hasJoined(walk)) return false;
  const ownDogs = walk.participants.find(({ userId }) => userId === walk.organizerId)?.dogIds ?? [];
  const invited = walk.participants.filter(({ status }) => status === 'invited');
  const isInWalk = (id: string): boolean => walk.participants.some(({ userId }) => userId === id);
  return (
    fieldsNotIn({ ...walk }, fields as object).length === 0 &&
    Math.abs((walk.areaLng - areaLng) % 360) < 1e-9 &&
    String([...ownDogs].sort()) === String([...dogIds].sort()) &&
    inviteeIds.every(isInWalk) &&
    invited.every(({ userId }) => inviteeIds.includes(userId))
  );
}

export const walkSave: SaveKind<PlannedWalk & { isRepeat: boolean }, Walk> = {
  name: 'walk',
  async send({ isRepeat: _, ...body }, ticket) {
    const walk = await request(walksApi.create, { body }, ticket);
    if (!isAsPlanned(walk, body)) throw new WalkAnsweredError();
    return walk;
  },
  async read({ isRepeat, ...body }) {
    const walk = await request(walksApi.read, { params: { id: body.id } });
    if (isRepeat && !isAsPlanned(walk, body)) throw new WalkAnsweredError();
    return walk;
  },
  // Discarding later changes does not call off a walk that the user knows to be planned.
  undo: async ({ isRepeat, id }) => isRepeat || request(walksApi.cancel, { params: { id } }),
  onSaved: (walk) => cacheReply(walksApi.read, { params: { id: walk.id } }, walk),
  title: () => t('saving.titles.walk'),
  reopen: ({ subject }) =>
    navigationRef.navigate('NewWalk', subject ? { inviteeId: subject } : undefined),
};
