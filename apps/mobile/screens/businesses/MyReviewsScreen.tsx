import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteReviewButton } from '@/components/businesses/DeleteReviewButton';
import { ReviewStars } from '@/components/businesses/ReviewStars';
import { ReviewWords } from '@/components/businesses/ReviewWords';
import { PagedList } from '@/components/layout/PagedList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMyReviews } from '@/hooks/businesses/use-reviews';
import type { ScreenProps } from '@/navigation/params';

export function MyReviewsScreen({ navigation }: ScreenProps<'MyReviews'>): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useMyReviews()}
      renderItem={(review) => {
        const { businessId, businessName: name, isListed } = review;
        return (
          <Card key={review.id}>
            <Text strong>{name}</Text>
            <ReviewStars review={review} />
            <ReviewWords review={review} />
            <Inline wrap>
              {isListed && (
                <Button
                  variant="tinted"
                  compact
                  label={t('businesses.directory.openListing')}
                  accessibleName={t('businesses.directory.openListingName', { name })}
                  onPress={() => navigation.navigate('Listing', { businessId })}
                />
              )}
              <DeleteReviewButton review={review} businessName={name} />
            </Inline>
          </Card>
        );
      }}
      empty={
        <Notice
          icon="star-outline"
          title={t('businesses.directory.noOwnReviews')}
          message={t('businesses.directory.noOwnReviewsHint')}
        />
      }
    />
  );
}
