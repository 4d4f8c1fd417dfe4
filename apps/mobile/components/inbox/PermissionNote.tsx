import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { askForNotifications, usePushPermission } from '@/hooks/inbox/use-push';

/** Offers notifications where the user can see what they would be about. */
export function PermissionNote(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  if (permission === 'undetermined') {
    const allow = { label: t('inbox.allow'), onPress: () => void askForNotifications() };
    return <Banner icon="notifications-outline" message={t('inbox.ask')} action={allow} />;
  }
  if (permission !== 'denied') return null;
  const settings = Platform.select({
    native: { label: t('inbox.openSettings'), onPress: () => void openSettings() },
  });
  return <Banner icon="notifications-off-outline" message={t('inbox.denied')} action={settings} />;
}
