import type { Listing } from '@dos/core/api/businesses/listings';
import type { Review } from '@dos/core/api/businesses/reviews';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useAccount } from '@/hooks/account/use-account';
import { useReviews } from '@/hooks/businesses/use-reviews';
import { useSafetyMenu } from '@/hooks/safety/use-safety';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { HintCard } from './HintCard';
import { ReplySheet } from './ReplySheet';
import { ReviewCard } from './ReviewCard';

interface Props {
  listing: Listing;
  /** Scrolls with the reviews, above them. */
  children: ReactNode;
}

export function ReviewList({ listing, children }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const reviews = useReviews(listing.id);
  const [answering, setAnswering] = useState<Review>();
  const [menu, setMenu] = useState<{ review?: Review; isOpen: boolean }>({ isOpen: false });
  const reviewId = menu.review?.id ?? '';
  const aboutReply = useSafetyMenu({ target: { type: 'reply', id: reviewId } });
  const aboutReview = useSafetyMenu({
    person: menu.review?.author,
    target: { type: 'review', id: reviewId },
  });
  const itemsFor = ({ authorId, reply }: Review): MenuItem[] => [
    ...(reply !== null && !listing.isMine ? aboutReply : []),
    ...(authorId === account.id ? [] : aboutReview),
  ];

  return (
    <>
      <PagedList
        query={reviews}
        header={
          <Stack gap="xl">
            {children}
            <Section title={t('businesses.directory.reviews')}>{null}</Section>
          </Stack>
        }
        renderItem={(review) => (
          <ReviewCard
            review={review}
            onReply={listing.isMine ? () => setAnswering(review) : undefined}
            onMore={
              itemsFor(review).length > 0 ? () => setMenu({ review, isOpen: true }) : undefined
            }
          />
        )}
        empty={
          <HintCard
            message={t(
              listing.isMine
                ? 'businesses.directory.noReviewsOwnHint'
                : 'businesses.directory.noReviewsHint',
            )}
          />
        }
      />
      {answering && <ReplySheet review={answering} onClose={() => setAnswering(undefined)} />}
      <MenuSheet
        title={t('businesses.directory.reviewMenu', { name: menu.review?.author.displayName })}
        visible={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        items={menu.review ? itemsFor(menu.review) : []}
      />
    </>
  );
}
