import type { CaredDog } from '@dos/core/api/dogs';
import { openQuestions, type Question } from '@dos/core/dogs/questions';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerProps } from '@/components/dogs/answers/answer-props';
import { EnergyField } from '@/components/dogs/answers/EnergyField';
import { NeuteredField } from '@/components/dogs/answers/NeuteredField';
import { PaceField } from '@/components/dogs/answers/PaceField';
import { TagsField } from '@/components/dogs/answers/TagsField';
import { WalkTimesField } from '@/components/dogs/answers/WalkTimesField';
import { ConflictSheet } from '@/components/saving/ConflictSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDogChange } from '@/hooks/dogs/use-dog-change';

type ControlProps = AnswerProps<'temperament' | 'walkTimes' | 'isNeutered' | 'pace'>;

const CONTROLS: Record<Question, ComponentType<ControlProps>> = {
  energy: EnergyField,
  walkTimes: WalkTimesField,
  dogs: (props) => <TagsField group="dogs" {...props} />,
  isNeutered: NeuteredField,
  pace: PaceField,
};

interface Props {
  dog: CaredDog;
  question: Question;
  onClose: () => void;
}

/** Asks one question and saves the answer. It is open for as long as it is rendered. */
export function QuestionSheet({ dog, question, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [dogAsAsked] = useState(dog);
  const [answer, setAnswer] = useState<Partial<ControlProps['value']>>({});
  const { change, isPending, choice } = useDogChange(dogAsAsked);
  const value = { ...dogAsAsked, ...answer };
  const Control = CONTROLS[question];
  return (
    <Sheet
      visible
      title={t(`dogs.questions.${question}`, { name: dog.name })}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={openQuestions(value).includes(question)}
          busy={isPending}
          onPress={() => change(answer, onClose)}
        />
      }
    >
      <Control value={value} onChange={setAnswer} />
      <Text variant="footnote" colour="secondary" centred>
        {t('dogs.questions.visibility')}
      </Text>
      {choice && <ConflictSheet {...choice} />}
    </Sheet>
  );
}
