import type { Review } from '@dos/core/api/businesses/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  review: Review;
}

/** What the author wrote, and the business's reply. */
export function ReviewWords({ review: { text, reply, isReplyOutdated } }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {text !== '' && <Text variant="detail">{text}</Text>}
      {reply !== null && (
        <View style={styles.reply}>
          <Text variant="footnote" colour="secondary" strong>
            {t('businesses.directory.businessReply')}
          </Text>
          {isReplyOutdated && (
            <Text variant="footnote" colour="secondary">
              {t('businesses.directory.replyOutdated')}
            </Text>
          )}
          <Text variant="detail">{reply}</Text>
        </View>
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  reply: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.fill,
  },
}));
