import type { DogProfile } from '@dos/core/api/dogs';
import { tagsInGroup } from '@dos/core/dogs/temperament';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TemperamentTags } from '@/components/dogs/TemperamentTags';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { notReadyText, seasonText } from '@/hooks/dogs/detail-wording';
import { temperamentLabel } from '@/hooks/dogs/wording';
import { paletteStyles } from '@/theme/styles';
import { radius } from '@/theme/tokens';

interface Props {
  dog: DogProfile;
}

/** What another owner must know first: anything that calls for care, then how to approach. */
export function BeforeMeeting({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const approach = tagsInGroup(dog.temperament, 'approach');
  const approachTitle = t('dogs.temperamentGroup.approach');
  const reactive = dog.temperament.includes('reactive') ? temperamentLabel('reactive') : '';
  const warnings = (
    [
      { icon: 'female', title: seasonText(dog), hint: t('dogs.meeting.inSeasonHint') },
      { icon: 'alert-circle', title: reactive, hint: t('dogs.meeting.reactiveHint') },
      { icon: 'hourglass', title: notReadyText(dog), hint: t('dogs.meeting.notReadyHint') },
    ] as const
  ).filter(({ title }) => title !== '');
  if (warnings.length + approach.length === 0) return null;

  return (
    <Section title={t('dogs.meeting.title')}>
      <Card>
        {warnings.map(({ icon, title, hint }) => (
          <Inline key={icon} accessible gap="md">
            <View style={styles.disc}>
              <Icon name={icon} colour="amber" />
            </View>
            <View style={styles.words}>
              <Text variant="detail" strong>
                {title}
              </Text>
              <Text variant="footnote" colour="secondary">
                {hint}
              </Text>
            </View>
          </Inline>
        ))}
        {approach.length > 0 && (
          <Stack role="group" aria-label={approachTitle} gap="xs">
            <Text variant="footnote" colour="secondary">
              {approachTitle}
            </Text>
            <TemperamentTags tags={approach} />
          </Stack>
        )}
      </Card>
    </Section>
  );
}

const useStyles = paletteStyles((palette) => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.amberTint,
  },
  words: { flex: 1 },
}));
