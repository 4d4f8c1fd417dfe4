import type { CaredDog } from '@dos/core/api/dogs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteCard } from '@/components/carers/InviteCard';
import { QueryPage } from '@/components/layout/QueryPage';
import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/account/use-account';
import { useMyInvites } from '@/hooks/carers/use-carers';
import { useIfStillShown } from '@/hooks/ui/use-if-still-shown';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/params';

export function InvitesScreen({ route, navigation }: ScreenProps<'Invites'>): ReactNode {
  const { t } = useTranslation();
  const { phone } = useAccount();
  const query = useMyInvites();
  const [linkedId, setLinkedId] = useState(route.params?.inviteId);
  const isLinkUnusable =
    linkedId !== undefined &&
    query.isFetchedAfterMount &&
    query.isSuccess &&
    !query.data.items.some(({ id }) => id === linkedId);

  const openDog = useIfStillShown((dogId: string) => navigation.replace('Dog', { dogId }));

  function showDog({ id: dogId, name }: CaredDog): void {
    showToast(t('carers.accepted', { dog: name }));
    openDog(dogId);
  }

  return (
    <QueryPage query={query}>
      {({ items }) => (
        <>
          {isLinkUnusable && (
            <Banner icon="alert-circle-outline" tone="amber" message={t('carers.unusable')} />
          )}
          {items.map((invite) => (
            <InviteCard
              key={invite.id}
              invite={invite}
              onAccepted={showDog}
              onDeclined={() => setLinkedId(undefined)}
            />
          ))}
          {items.length === 0 && (
            <Notice
              icon="mail-outline"
              title={t('carers.none')}
              message={t('carers.noneHint', { phone })}
            />
          )}
        </>
      )}
    </QueryPage>
  );
}
