import type { Listing } from '@dos/core/api/businesses';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/layout/Loaded';
import { ListingHeading } from '@/components/services/ListingHeading';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { useListingDeletion } from '@/hooks/use-listings';
import { useSubscription } from '@/hooks/use-subscription';
import { SubscriptionCard } from './SubscriptionCard';

interface Props {
  listing: Listing;
  onDeleted: () => void;
}

export function ListingTools({ listing, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessId = listing.id;
  const subscription = useSubscription(businessId);
  const askAndDelete = useListingDeletion(listing, onDeleted);
  const lock = subscription.data?.isSubscribed === false ? t('business.subscription.locked') : '';
  const open = (screen: 'ListingEditor' | 'Listing' | 'Announcements' | 'Statistics') => () =>
    navigation.navigate(screen, { businessId });

  return (
    <>
      <ListingHeading listing={listing} />
      <RowGroup>
        <Row icon="create" label={t('business.edit')} onPress={open('ListingEditor')} />
        <Row icon="eye" label={t('business.view')} onPress={open('Listing')} />
        <Row
          icon="megaphone"
          label={t('navigation.Announcements')}
          value={lock}
          onPress={open('Announcements')}
        />
        <Row
          icon="stats-chart"
          label={t('navigation.Statistics')}
          value={lock}
          onPress={open('Statistics')}
        />
        <Row icon="trash" kind="danger" label={t('business.delete')} onPress={askAndDelete} />
      </RowGroup>
      <Loaded query={subscription} skeleton={<Skeleton count={1} height={240} />}>
        {(current) => <SubscriptionCard businessId={businessId} subscription={current} />}
      </Loaded>
    </>
  );
}
