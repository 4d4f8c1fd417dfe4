import { NOTIFICATION_TOPICS } from '@dos/core/api/notifications';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMutedTopics } from '@/hooks/use-muted-topics';
import { askForNotifications, usePushPermission } from '@/hooks/use-push';

export function NotificationSwitches(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const { muted, setWanted } = useMutedTopics();
  const remedies = {
    undetermined: { label: t('settings.notifications.allow'), onPress: askForNotifications },
    // A page cannot open the browser's settings.
    denied:
      Platform.OS === 'web'
        ? undefined
        : { label: t('settings.notifications.openSettings'), onPress: openSettings },
  };
  return (
    <Section
      title={t('settings.notifications.title')}
      footer={permission === 'granted' ? t('settings.notifications.granted') : undefined}
    >
      {permission && permission !== 'granted' && (
        <Banner
          icon="notifications-off-outline"
          tone="amber"
          message={t(`settings.notifications.${permission}`)}
          action={remedies[permission]}
        />
      )}
      <RowGroup>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            label={t(`settings.topics.${topic}`)}
            value={!muted.includes(topic)}
            onChange={(isWanted) => setWanted(topic, isWanted)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
