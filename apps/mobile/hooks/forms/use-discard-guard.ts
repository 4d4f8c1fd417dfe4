import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirm } from '@/lib/device/confirm/confirm';
import { showToast } from '@/lib/toast';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discardTitle'),
    message: t('common.discardHint'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
  });
}

/** Asks before a screen with unsaved input is left. Call the result once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await confirmDiscard())) return;
      if (isSaved.current) return showToast(t('saving.savedMeanwhile'));
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
