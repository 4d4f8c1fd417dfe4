import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewForm } from '@/components/businesses/ReviewForm';
import { QueryPage } from '@/components/layout/QueryPage';
import { Notice } from '@/components/ui/Notice';
import { useFullListing } from '@/hooks/businesses/use-listings';
import type { ScreenProps } from '@/navigation/params';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryPage query={useFullListing(route.params.businessId)}>
      {(listing) =>
        'myReview' in listing ? (
          <ReviewForm listing={listing} onSaved={navigation.goBack} />
        ) : (
          <Notice icon="star-outline" title={t('businesses.directory.ownListing')} />
        )
      }
    </QueryPage>
  );
}
