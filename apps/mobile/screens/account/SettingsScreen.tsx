import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationSwitches } from '@/components/inbox/NotificationSwitches';
import { Page } from '@/components/layout/Page';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account/use-account';
import { useSignOut, useSignOutOthers } from '@/hooks/account/use-leaving';
import type { ScreenProps } from '@/navigation/params';

const PRIVACY_LINKS = [
  { route: 'Passes', icon: 'eye-off' },
  { route: 'MyReviews', icon: 'star' },
  { route: 'BlockedUsers', icon: 'ban' },
  { route: 'DataExport', icon: 'download' },
  { route: 'Credits', icon: 'information-circle' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();
  const signOutOthers = useSignOutOthers();
  return (
    <Page>
      <RowGroup>
        <Row
          leading={<Avatar person={account} size={56} />}
          label={account.displayName}
          detail={account.phone}
          trailing={
            <Button
              variant="plain"
              compact
              label={t('common.edit')}
              accessibleName={t('navigation.EditProfile')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        />
        <Row
          icon="location"
          label={t('navigation.HomeArea')}
          value={account.areaName ?? undefined}
          onPress={() => navigation.navigate('HomeArea')}
        />
      </RowGroup>
      <NotificationSwitches />
      <Section title={t('account.settings.privacy')}>
        <RowGroup>
          {PRIVACY_LINKS.map(({ route, icon }) => (
            <Row
              key={route}
              icon={icon}
              label={t(`navigation.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          kind="action"
          icon="log-out"
          label={t('account.settings.signOut.action')}
          onPress={signOut}
        />
        <Row
          kind="action"
          icon="phone-portrait"
          label={t('account.settings.signOutOthers.action')}
          onPress={signOutOthers}
        />
        <Row
          kind="danger"
          icon="trash"
          label={t('navigation.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Page>
  );
}
