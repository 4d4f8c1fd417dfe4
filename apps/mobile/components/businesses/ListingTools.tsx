import type { Listing } from '@dos/core/api/businesses/listings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/layout/Loaded';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { useListingDeletion } from '@/hooks/businesses/use-listings';
import { useSubscription } from '@/hooks/businesses/use-subscription';
import { ListingHeading } from './ListingHeading';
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
  const lock =
    subscription.data?.isSubscribed === false ? t('businesses.console.subscription.locked') : '';
  const open = (screen: 'ListingEditor' | 'Listing' | 'Announcements' | 'Statistics') => () =>
    navigation.navigate(screen, { businessId });

  return (
    <>
      <ListingHeading listing={listing} />
      <RowGroup>
        <Row icon="create" label={t('businesses.console.edit')} onPress={open('ListingEditor')} />
        <Row icon="eye" label={t('businesses.console.view')} onPress={open('Listing')} />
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
        <Row
          icon="trash"
          kind="danger"
          label={t('businesses.console.delete')}
          onPress={askAndDelete}
        />
      </RowGroup>
      <Loaded query={subscription} skeleton={<Skeleton count={1} height={240} />}>
        {(current) => <SubscriptionCard businessId={businessId} subscription={current} />}
      </Loaded>
    </>
  );
}
