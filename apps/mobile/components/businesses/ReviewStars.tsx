import { STARS, type Review } from '@dos/core/api/businesses/reviews';
import { toCalendarDate } from '@dos/core/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/i18n/dates';

interface Props {
  review: Review;
}

/** The stars given, and when. */
export function ReviewStars({ review: { stars, createdAt } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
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
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 1 } });
