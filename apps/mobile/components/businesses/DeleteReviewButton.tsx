import type { Review } from '@dos/core/api/businesses/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useReviewDeletion } from '@/hooks/businesses/use-reviews';
import { confirm } from '@/lib/device/confirm/confirm';

interface Props {
  review: Review;
  businessName: string;
}

export function DeleteReviewButton({ review, businessName: name }: Props): ReactNode {
  const { t } = useTranslation();
  const deletion = useReviewDeletion();

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('businesses.directory.deleteReviewTitle', { name }),
      message: t('businesses.directory.deleteReviewHint'),
      confirmLabel: t('common.delete'),
    });
    if (isSure) deletion.mutate({ params: { id: review.id } });
  }

  return (
    <Button
      variant="plainDanger"
      compact
      label={t('businesses.directory.deleteReview')}
      accessibleName={t('businesses.directory.deleteReviewName', { name })}
      busy={deletion.isPending}
      onPress={() => void askAndDelete()}
    />
  );
}
