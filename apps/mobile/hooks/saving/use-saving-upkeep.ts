import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { profileSave } from '@/hooks/account/profile-save';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { announcementSave } from '@/hooks/businesses/announcement-save';
import { listingSave } from '@/hooks/businesses/listing-save';
import { replySave, reviewSave } from '@/hooks/businesses/review-saves';
import { inviteSave } from '@/hooks/carers/invite-save';
import { messageSave } from '@/hooks/chat/message-save';
import { dogSave } from '@/hooks/dogs/save';
import { resumeUpload } from '@/hooks/photos/uploads';
import { areaSave } from '@/hooks/places/area-save';
import { reportSave } from '@/hooks/safety/report-save';
import { walkSave } from '@/hooks/walks/walk-save';
import { chatDraftPhotos } from '@/stores/chat/drafts';
import { dogDraftPhotos } from '@/stores/dogs/drafts';
import { sweepPhotos } from '@/stores/photos/cleanup';
import { isUnsaved, type PhotoKey } from '@/stores/photos/keys';
import { usePicking } from '@/stores/photos/picking';
import { useSaves } from '@/stores/saving/saves';
import { keepTrying } from './keep-trying';
import { advanceSave, useRequestsOut } from './pipeline';
import type { SaveKind } from './save-kind';

const KINDS: SaveKind<unknown, unknown>[] = [
  announcementSave,
  areaSave,
  dogSave,
  inviteSave,
  listingSave,
  messageSave,
  profileSave,
  replySave,
  reportSave,
  reviewSave,
  walkSave,
];

/** Rejects while any result is unknown. */
async function advanceAll(): Promise<void> {
  const outcomes = await Promise.all(
    KINDS.flatMap((kind) =>
      useSaves
        .getState()
        .saves.filter((save) => save.kind === kind.name)
        .map(({ id }) => advanceSave(kind, id)),
    ),
  );
  for (const outcome of outcomes) if (outcome?.type === 'unknown') throw outcome.error;
}

function draftPhotos(): PhotoKey[] {
  return [...dogDraftPhotos(), ...chatDraftPhotos()].filter(isUnsaved);
}

function heldPhotos(): PhotoKey[] {
  const forms = [...useSaves.getState().saves, usePicking.getState().form];
  return [...draftPhotos(), ...forms.flatMap((form) => form?.photoKeys ?? [])];
}

/** Carries on with saves and uploads whose screen has closed, also after a restart. */
export function useSavingUpkeep(): void {
  const { id } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => keepTrying(advanceAll, useRequestsOut.subscribe), []);
  useEffect(() => void sweepPhotos(id, heldPhotos()), [id]);
  useEffect(() => draftPhotos().forEach((key) => resumeUpload(key, isOnline)), [isOnline]);
}
