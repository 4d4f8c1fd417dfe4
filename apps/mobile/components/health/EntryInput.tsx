import type { EntryField, EntryFields, HealthType } from '@dos/core/api/health';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { fieldLabel, isDateField } from '@/hooks/health/fields';

interface Props {
  control: Control<EntryFields>;
  type: HealthType;
  name: EntryField;
}

export function EntryInput({ control, type, name }: Props): ReactNode {
  const { t } = useTranslation();
  const label = fieldLabel(type, name);
  if (!isDateField(name)) {
    return (
      <FormTextField
        control={control}
        name={name}
        label={label}
        placeholder={name === 'title' ? t(`health.${type}.example`) : undefined}
        limit={name === 'notes' ? limits.notes : limits.title}
        multiline={name === 'notes'}
        autoCorrect={name === 'title' || name === 'notes'}
      />
    );
  }
  const isOptional = name !== 'date';
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateField
          label={label}
          hint={name === 'nextDueDate' ? t('health.dueHint') : undefined}
          error={fieldState.error?.message}
          value={field.value ?? ''}
          onChange={(day) => field.onChange(day === '' && isOptional ? null : day)}
          clearable={isOptional}
        />
      )}
    />
  );
}
