import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';

/** Asks before a screen with unsaved input is left. Call the result once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardHint'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
