import { limits } from '@dos/core/limits';
import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/api/use-is-online';
import type { PhotoSource } from '@/lib/device/images/types';
import { isUnsaved, type PhotoKey } from '@/stores/photos/keys';
import type { PhotoPlace } from '@/stores/photos/picking';
import { useTransfers } from '@/stores/photos/uploads';
import { resumeUpload } from './uploads';
import { usePhotoChoice } from './use-photo-choice';

export type PhotoListEdit = (keys: PhotoKey[]) => PhotoKey[];

export interface PhotoList {
  keys: PhotoKey[];
  /** Why files from the latest choice were left out. */
  problems: string[];
  /** How many removals `undoRemove` can take back. */
  undoableCount: number;
  hasFailedUpload: boolean;
  add: (source: PhotoSource) => void;
  move: (key: PhotoKey, toIndex: number) => void;
  remove: (key: PhotoKey) => void;
  undoRemove: () => void;
}

function without(keys: PhotoKey[], key: PhotoKey): PhotoKey[] {
  return keys.filter((other) => other !== key);
}

function placed(keys: PhotoKey[], key: PhotoKey, index: number): PhotoKey[] {
  const others = without(keys, key);
  return [...others.slice(0, index), key, ...others.slice(index)];
}

/**
 * Edits an ordered list of photos that the caller holds, in a form or in a draft.
 * New photos upload in the background.
 */
export function usePhotoList(
  place: PhotoPlace,
  keys: PhotoKey[],
  edit: (change: PhotoListEdit) => void,
): PhotoList {
  const isOnline = useIsOnline();
  const hasFailedUpload = useTransfers((all) => keys.some((key) => all[key]?.failure));
  const [removed, setRemoved] = useState<{ key: PhotoKey; index: number }[]>([]);
  const { choose, problems } = usePhotoChoice({
    place,
    room: limits.photos - keys.length,
    onChosen: (added) => {
      setRemoved([]);
      edit((all) => [...all, ...added]);
    },
    onUnusable: (key) => edit((all) => without(all, key)),
  });

  useEffect(() => {
    for (const key of keys.filter(isUnsaved)) resumeUpload(key, isOnline);
  }, [keys, isOnline]);

  return {
    keys,
    problems,
    undoableCount: removed.length,
    hasFailedUpload,
    add: choose,
    move: (key, toIndex) => edit((all) => (all.includes(key) ? placed(all, key, toIndex) : all)),
    remove: (key) => {
      setRemoved([...removed, { key, index: keys.indexOf(key) }]);
      edit((all) => without(all, key));
    },
    undoRemove: () => {
      const last = removed.at(-1);
      setRemoved(removed.slice(0, -1));
      if (last) edit((all) => placed(all, last.key, last.index));
    },
  };
}
