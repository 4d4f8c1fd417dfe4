import { isSame } from '@dos/core/edits';
import type { Position } from '@dos/core/places/grid';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { profileSave } from '@/hooks/account/profile-save';
import { useAccount } from '@/hooks/account/use-account';
import { useSave, type Saving } from '@/hooks/saving/use-save';
import { navigationRef } from '@/lib/navigation-ref';
import { showFailure, showToast } from '@/lib/toast';
import { dropSave, saveAt } from '@/stores/saving/saves';
import type { AreaReceiver } from './use-area-choice';

/** It has no base: a new area replaces the last one, whichever phone chose that. */
export const areaSave: typeof profileSave = {
  ...profileSave,
  name: 'area',
  title: () => t('saving.titles.area'),
  reopen: () => navigationRef.navigate('HomeArea'),
};

const asEdit = ({ lat, lng }: Position): object => ({ approxLat: lat, approxLng: lng });

/** Saves the home area as soon as one is chosen. */
export function useAreaSave(): { saving: Saving; choose: AreaReceiver } {
  const { id } = useAccount();
  const chosen = useRef<{ input: object; done: () => void }>(undefined);
  const saving = useSave(areaSave, id, {
    prepare: () => (chosen.current ? { input: chosen.current.input, photoKeys: [] } : null),
    settle: (_, { input }) => chosen.current !== undefined && !isSame(input, chosen.current.input),
    onDone: () => {
      chosen.current?.done();
      showToast(t('places.area.saved'));
    },
    onFailure: showFailure,
  });

  // A failed choice has been seen by now, and there is no form to bring it back to.
  useEffect(() => {
    const address = { kind: areaSave.name, id };
    return () => void (saveAt(address)?.stage === 'failed' && dropSave(address));
  }, [id]);

  return {
    saving,
    choose: (position, done) => {
      chosen.current = { input: asEdit(position), done };
      saving.submit();
    },
  };
}
