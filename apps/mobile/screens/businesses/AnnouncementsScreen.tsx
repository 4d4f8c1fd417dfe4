import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnouncementList } from '@/components/businesses/AnnouncementList';
import { SubscribersOnly } from '@/components/businesses/SubscribersOnly';
import type { ScreenProps } from '@/navigation/params';

export function AnnouncementsScreen({ route }: ScreenProps<'Announcements'>): ReactNode {
  const { t } = useTranslation();
  const { businessId } = route.params;
  return (
    <SubscribersOnly
      businessId={businessId}
      lockedTitle={t('businesses.console.announcements.locked')}
    >
      <AnnouncementList businessId={businessId} />
    </SubscribersOnly>
  );
}
