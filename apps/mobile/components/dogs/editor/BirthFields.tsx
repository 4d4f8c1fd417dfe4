import { ESTIMATE_UNITS, estimateBirthDate, type EstimateUnit } from '@dos/core/dogs/age';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { Segments } from '@/components/ui/Segments';
import { Stack } from '@/components/ui/Stack';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import { today } from '@/lib/i18n/dates';

interface Props {
  editor: DogEditor;
}

export function BirthFields({ editor: { values, errors, edit } }: Props): ReactNode {
  const { t } = useTranslation();
  const [hasSwitched, setHasSwitched] = useState(false);
  const { estimate } = values;

  function setEstimate(amount: string, unit: EstimateUnit): void {
    edit({ estimate: { amount, unit, birthDate: estimateBirthDate(today(), amount, unit) ?? '' } });
  }

  return (
    <Stack>
      <Field label={t('dogs.editor.age')}>
        <Segments
          label={t('dogs.editor.age')}
          options={[
            { value: false, label: t('dogs.editor.exact') },
            { value: true, label: t('dogs.editor.estimated') },
          ]}
          value={values.isBirthDateEstimated}
          onChange={(isBirthDateEstimated) => {
            setHasSwitched(true);
            edit({ isBirthDateEstimated });
          }}
        />
      </Field>
      {values.isBirthDateEstimated ? (
        <>
          <TextField
            label={t('dogs.editor.estimate')}
            hint={t('dogs.editor.estimateHint')}
            value={estimate.amount}
            onChangeText={(amount) => setEstimate(amount, estimate.unit)}
            error={errors.birthDate}
            inputMode="decimal"
            autoFocus={hasSwitched && estimate.amount === ''}
          />
          <Segments
            label={t('dogs.editor.estimateUnit')}
            options={ESTIMATE_UNITS.map((value) => ({ value, label: t(`dogs.editor.${value}`) }))}
            value={estimate.unit}
            onChange={(unit) => setEstimate(estimate.amount, unit)}
          />
        </>
      ) : (
        <DateField
          label={t('dogs.editor.birthDate')}
          value={values.exactBirthDate}
          onChange={(exactBirthDate) => edit({ exactBirthDate })}
          max={today()}
          error={errors.birthDate}
        />
      )}
    </Stack>
  );
}
