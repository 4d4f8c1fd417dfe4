import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPage } from '@/components/layout/QueryPage';
import { ReviewForm } from '@/components/services/ReviewForm';
import { Notice } from '@/components/ui/Notice';
import { useFullListing } from '@/hooks/use-listings';
import type { ScreenProps } from '@/navigation/params';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryPage query={useFullListing(route.params.businessId)}>
      {(listing) =>
        'myReview' in listing ? (
          <ReviewForm listing={listing} onSaved={navigation.goBack} />
        ) : (
          <Notice icon="star-outline" title={t('services.ownListing')} />
        )
      }
    </QueryPage>
  );
}
