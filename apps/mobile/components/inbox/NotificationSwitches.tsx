import { NOTIFICATION_TOPICS } from '@dos/core/api/inbox';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { NewDogsSwitch } from '@/components/nearby/NewDogsSwitch';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountSetting } from '@/hooks/account/use-account-setting';
import { askForNotifications, usePushPermission } from '@/hooks/inbox/use-push';

export function NotificationSwitches(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const [muted, setMuted] = useAccountSetting('mutedTopics');
  const remedies = {
    undetermined: {
      label: t('account.settings.notifications.allow'),
      onPress: askForNotifications,
    },
    // A page cannot open the browser's settings.
    denied:
      Platform.OS === 'web'
        ? undefined
        : { label: t('account.settings.notifications.openSettings'), onPress: openSettings },
  };
  return (
    <Section
      title={t('account.settings.notifications.title')}
      footer={permission === 'granted' ? t('account.settings.notifications.granted') : undefined}
    >
      {permission && permission !== 'granted' && (
        <Banner
          icon="notifications-off-outline"
          tone="amber"
          message={t(`account.settings.notifications.${permission}`)}
          action={remedies[permission]}
        />
      )}
      <RowGroup>
        {NOTIFICATION_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            label={t(`account.settings.topics.${topic}`)}
            value={!muted.includes(topic)}
            onChange={(isWanted) =>
              setMuted([...muted.filter((other) => other !== topic), ...(isWanted ? [] : [topic])])
            }
          />
        ))}
        <NewDogsSwitch />
      </RowGroup>
    </Section>
  );
}
