import type { Review } from '@dos/core/api/businesses/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonLink } from '@/components/friends/PersonLink';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { ReviewStars } from './ReviewStars';
import { ReviewWords } from './ReviewWords';

interface Props {
  review: Review;
  onReply: (() => void) | undefined;
  onMore: (() => void) | undefined;
}

export function ReviewCard({ review, onReply, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const { author, reply } = review;
  const name = author.displayName;
  const action = t(reply ? 'businesses.directory.editReply' : 'businesses.directory.reply');
  return (
    <Card>
      <Inline gap="md">
        <PersonLink person={author} style={styles.author}>
          <Avatar person={author} />
          <View style={styles.byline}>
            <Text strong>{name}</Text>
            <ReviewStars review={review} />
          </View>
        </PersonLink>
        {onMore && (
          <IconButton
            icon="ellipsis-horizontal"
            colour="secondary"
            label={t('businesses.directory.reviewMore', { name })}
            onPress={onMore}
          />
        )}
      </Inline>
      <ReviewWords review={review} />
      {onReply && (
        <Button
          compact
          variant="tinted"
          label={action}
          accessibleName={t('businesses.directory.replyName', { action, name })}
          onPress={onReply}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  byline: { flex: 1, gap: 2 },
});
