import type { WalkPreview } from '@dos/core/api/walks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { describeArea, describeTime } from '@/hooks/walks/wording';
import { formatAs } from '@/lib/i18n/dates';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { StandingTag } from './StandingTag';

interface Props {
  walk: WalkPreview;
}

export function WalkCard({ walk }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const start = new Date(walk.startAt);
  return (
    <Tappable onPress={() => navigation.navigate('Walk', { walkId: walk.id })}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.calendar}>
          <Text variant="label" colour="blue" allowFontScaling={false}>
            {formatAs('month', start)}
          </Text>
          <Text variant="heading" allowFontScaling={false}>
            {start.getDate()}
          </Text>
        </View>
        <Stack gap="xs" style={styles.words}>
          <Text strong numberOfLines={2}>
            {walk.title}
          </Text>
          <Text variant="footnote" colour="secondary">
            {describeTime(walk)}
          </Text>
          <Text variant="footnote" colour="secondary">
            {describeArea(walk)}
          </Text>
          <Inline wrap style={styles.footer}>
            <StandingTag walk={walk} />
            {walk.status === 'planned' && (
              <Text variant="footnote" colour="secondary">
                {t('walks.goingCount', { count: walk.goingCount })}
              </Text>
            )}
          </Inline>
        </Stack>
      </Card>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  calendar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.blueTint,
  },
  words: { flex: 1 },
  footer: { marginTop: space.xs },
}));
