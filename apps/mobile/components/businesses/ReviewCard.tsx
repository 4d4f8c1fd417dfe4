import { STARS, type Review } from '@dos/core/api/businesses/reviews';
import { toCalendarDate } from '@dos/core/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonLink } from '@/components/friends/PersonLink';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/i18n/dates';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  review: Review;
  onReply: (() => void) | undefined;
  onMore: (() => void) | undefined;
}

export function ReviewCard({ review, onReply, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { author, stars, text, reply, createdAt } = review;
  const name = author.displayName;
  const action = t(reply ? 'businesses.directory.editReply' : 'businesses.directory.reply');
  return (
    <Card>
      <Inline gap="md">
        <PersonLink person={author} style={styles.author}>
          <Avatar person={author} />
          <View style={styles.byline}>
            <Text strong>{name}</Text>
            <Inline wrap>
              <View
                accessible
                role="img"
                aria-label={t('businesses.directory.stars', { count: stars })}
                style={styles.stars}
              >
                {STARS.map((star) => (
                  <Icon
                    key={star}
                    name={star <= stars ? 'star' : 'star-outline'}
                    size={14}
                    colour="amber"
                  />
                ))}
              </View>
              <Text variant="footnote" colour="secondary">
                {formatDay(toCalendarDate(new Date(createdAt)))}
              </Text>
            </Inline>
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
      {text !== '' && <Text variant="detail">{text}</Text>}
      {reply !== null && (
        <View style={styles.reply}>
          <Text variant="footnote" colour="secondary" strong>
            {t('businesses.directory.businessReply')}
          </Text>
          <Text variant="detail">{reply}</Text>
        </View>
      )}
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

const useStyles = paletteStyles((palette) => ({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  byline: { flex: 1, gap: 2 },
  stars: { flexDirection: 'row', gap: 1 },
  reply: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.fill,
  },
}));
