import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnergyField } from '@/components/dogs/answers/EnergyField';
import { PaceField } from '@/components/dogs/answers/PaceField';
import { TagsField } from '@/components/dogs/answers/TagsField';
import { WalkTimesField } from '@/components/dogs/answers/WalkTimesField';
import { Field } from '@/components/forms/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { meetingSummary, temperamentSummary, walksSummary } from '@/hooks/dogs/detail-wording';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import { MeetingFields } from './MeetingFields';
import { SummarisedSection } from './SummarisedSection';

const TAG_GROUPS = ['dogs', 'approach', 'play', 'people'] as const;

interface Props {
  editor: DogEditor;
}

export function OptionalSections({ editor: { values, fields, errors, edit } }: Props): ReactNode {
  const { t } = useTranslation();
  const answers = { value: values, onChange: edit };
  return (
    <Field
      label={t('dogs.editor.more')}
      hint={t('dogs.editor.moreHint')}
      error={errors.temperament}
    >
      <RowGroup>
        <SummarisedSection
          icon="happy-outline"
          title={t('dogs.editor.temperament')}
          summary={temperamentSummary(fields) || t('dogs.editor.temperamentPrompt')}
        >
          <EnergyField {...answers} />
          {TAG_GROUPS.map((group) => (
            <TagsField key={group} group={group} {...answers} />
          ))}
        </SummarisedSection>
        <SummarisedSection
          icon="walk-outline"
          title={t('dogs.walks.title')}
          summary={walksSummary(fields) || t('dogs.editor.walksPrompt')}
        >
          <WalkTimesField {...answers} />
          <PaceField {...answers} />
        </SummarisedSection>
        <SummarisedSection
          icon="shield-checkmark-outline"
          title={t('dogs.editor.meeting')}
          summary={meetingSummary(fields) || t('dogs.editor.meetingPrompt')}
        >
          <MeetingFields {...answers} />
        </SummarisedSection>
      </RowGroup>
    </Field>
  );
}
