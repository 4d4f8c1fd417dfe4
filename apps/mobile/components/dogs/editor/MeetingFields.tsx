import { toCalendarDate, type CalendarDate } from '@dos/core/calendar';
import { canBeInSeason } from '@dos/core/dogs/readiness';
import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerProps } from '@/components/dogs/answers/answer-props';
import { LapsingDateField } from '@/components/dogs/answers/LapsingDateField';
import { NeuteredField } from '@/components/dogs/answers/NeuteredField';

const USUAL_SEASON_DAYS = 21;
const USUAL_WAIT_DAYS = 14;

const inDays = (days: number): CalendarDate => toCalendarDate(addDays(new Date(), days));

type Props = AnswerProps<'sex' | 'isNeutered' | 'inSeasonUntil' | 'meetsDogsFrom'>;

export function MeetingFields({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NeuteredField value={value} onChange={onChange} />
      {canBeInSeason(value) && (
        <LapsingDateField
          label={t('dogs.editor.inSeason')}
          detail={t('dogs.editor.inSeasonHint')}
          dateLabel={t('dogs.editor.inSeasonUntil')}
          value={value.inSeasonUntil}
          onChange={(inSeasonUntil) => onChange({ inSeasonUntil })}
          earliest={inDays(0)}
          usual={inDays(USUAL_SEASON_DAYS)}
        />
      )}
      <LapsingDateField
        label={t('dogs.editor.notReady')}
        detail={t('dogs.editor.notReadyHint')}
        dateLabel={t('dogs.editor.meetsDogsFrom')}
        value={value.meetsDogsFrom}
        onChange={(meetsDogsFrom) => onChange({ meetsDogsFrom })}
        earliest={inDays(1)}
        usual={inDays(USUAL_WAIT_DAYS)}
      />
    </>
  );
}
