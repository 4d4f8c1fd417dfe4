import type { DogProfile } from '@dos/core/api/dogs';
import type { Pair } from '@dos/core/friends/pairing';
import { firstMeetingTips } from '@dos/core/friends/tips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { today } from '@/lib/i18n/dates';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  pair: Pair<DogProfile>;
}

export function MeetingTips({ pair }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('friends.tips.title', { first: pair.ours.name, second: pair.theirs.name });
  return (
    <Section title={title} footer={t('friends.tips.source')}>
      <Card role="list" aria-label={title}>
        {firstMeetingTips(pair, today()).map(({ tip, dog, other }, index) => (
          <View key={tip} role="listitem" style={styles.tip}>
            <View aria-hidden style={styles.number}>
              <Text variant="footnote" colour="blue" strong allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Text variant="detail" style={styles.words}>
              {t(`friends.tips.tip.${tip}`, { dog: dog.name, other: other.name })}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = paletteStyles((palette) => ({
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.blueTint,
  },
  words: { flex: 1, paddingTop: 2 },
}));
