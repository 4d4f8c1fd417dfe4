import type { CaredDog } from '@dos/core/api/dogs';
import { openQuestions, type Question } from '@dos/core/dogs/questions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { stopAskingAbout, useDogPrompts } from '@/stores/dogs/prompts';
import type { IconName } from '@/theme/icons';
import { space } from '@/theme/tokens';
import { QuestionSheet } from './QuestionSheet';

const MOST_QUESTIONS = 2;

const ICONS: Record<Question, IconName> = {
  energy: 'flash-outline',
  walkTimes: 'time-outline',
  dogs: 'paw-outline',
  isNeutered: 'shield-checkmark-outline',
  pace: 'walk-outline',
};

interface Props {
  dog: CaredDog;
}

/** The one or two answers that would most improve a dog's matches. */
export function Suggestions({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const open = openQuestions(dog);
  // Chosen once for a visit, so that an answer ends the asking instead of bringing the next question.
  const [chosen] = useState(open.slice(0, MOST_QUESTIONS));
  const [asked, setAsked] = useState<Question>();
  const isDeclined = useDogPrompts(({ unaskedDogIds }) => unaskedDogIds.includes(dog.id));
  const offered = isDeclined ? [] : chosen.filter((question) => open.includes(question));
  const { name } = dog;

  return (
    <>
      {offered.length > 0 && (
        <RowGroup>
          <Inline style={styles.heading}>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} strong>
                {t('dogs.questions.title', { name })}
              </Text>
              <Text variant="footnote" colour="secondary">
                {t('dogs.questions.hint')}
              </Text>
            </View>
            <IconButton
              icon="close"
              colour="secondary"
              label={t('dogs.questions.dismiss', { name })}
              onPress={() => stopAskingAbout(dog.id)}
            />
          </Inline>
          {offered.map((question) => (
            <Row
              key={question}
              icon={ICONS[question]}
              label={t(`dogs.questions.${question}`, { name })}
              onPress={() => setAsked(question)}
            />
          ))}
        </RowGroup>
      )}
      {asked && <QuestionSheet dog={dog} question={asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  words: { flex: 1, gap: 2 },
});
