import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MyDogs } from '@/components/dogs/MyDogs';
import { Page } from '@/components/layout/Page';
import { TabPage } from '@/components/layout/TabPage';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount } from '@/hooks/account/use-account';
import { useMyInvites } from '@/hooks/carers/use-carers';
import { useTabBadges } from '@/hooks/shell/use-tab-badges';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const badges = useTabBadges();
  const inviteCount = useMyInvites().data?.items.length;

  const linkTo = (
    route:
      'Inbox' | 'Favourites' | 'Friends' | 'Invites' | 'HomeArea' | 'BusinessConsole' | 'Settings',
  ): { label: string; onPress: () => void } => ({
    label: t(`navigation.${route}`),
    onPress: () => navigation.navigate(route),
  });

  return (
    <TabPage
      title={t('navigation.Me')}
      action={
        <Button
          variant="plain"
          icon="add"
          label={t('account.me.addDog')}
          onPress={() => navigation.navigate('DogEditor')}
        />
      }
    >
      <Page>
        <RowGroup>
          <Row
            leading={<Avatar person={account} size={56} />}
            label={account.displayName}
            detail={t('navigation.EditProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </RowGroup>
        <MyDogs />
        <RowGroup>
          <Row {...linkTo('Inbox')} icon="notifications-outline" badge={badges.Me} />
          <Row {...linkTo('Favourites')} icon="heart-outline" />
          <Row {...linkTo('Friends')} icon="people-outline" />
          <Row {...linkTo('Invites')} icon="mail-outline" badge={inviteCount} />
        </RowGroup>
        <RowGroup>
          <Row
            {...linkTo('HomeArea')}
            icon="location-outline"
            value={account.areaName ?? undefined}
          />
          <Row {...linkTo('BusinessConsole')} icon="storefront-outline" />
          <Row {...linkTo('Settings')} icon="settings-outline" />
        </RowGroup>
      </Page>
    </TabPage>
  );
}
