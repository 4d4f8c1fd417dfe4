import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/DateField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { LimitNote } from '@/components/safety/LimitNote';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CompanionField } from '@/components/walks/CompanionField';
import { InviteeField } from '@/components/walks/InviteeField';
import { MeetingAreaField } from '@/components/walks/MeetingAreaField';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { startingWalk, walkForm } from '@/hooks/walks/form';
import { useCompanionChoice } from '@/hooks/walks/use-walk-changes';
import { WalkAnsweredError, walkSave } from '@/hooks/walks/walk-save';
import { today } from '@/lib/i18n/dates';
import type { ScreenProps } from '@/navigation/params';

export function NewWalkScreen({ navigation, route }: ScreenProps<'NewWalk'>): ReactNode {
  const { t } = useTranslation();
  const companions = useCompanionChoice(route.params?.dogId);
  const [isAnswered, setIsAnswered] = useState(false);
  const { id, form, saving } = useSavedForm({
    kind: walkSave,
    schema: walkForm,
    subject: route.params?.inviteeId,
    initial: startingWalk(route.params),
    toInput: (walk, { id, base }) => ({
      ...walk,
      id,
      dogIds: companions.dogIds,
      // Only a save gives the base an area: it is never filled in beforehand.
      isRepeat: base.area !== null,
    }),
    onDone: (walk) => {
      navigation.replace('Walk', { walkId: walk.id });
      void askForNotifications();
    },
    onFailure: (error): void =>
      error instanceof WalkAnsweredError ? setIsAnswered(true) : form.showFailure(error),
  });
  const { control } = form;

  return (
    <Page>
      <LimitNote limit="plannedWalks" />
      <FormTextField
        control={control}
        name="title"
        label={t('walks.form.title')}
        placeholder={t('walks.form.titleExample')}
        limit={limits.title}
      />
      {(['date', 'time'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          // Whether the start is in the future shows at the time, but depends on both.
          rules={name === 'date' ? { deps: 'time' } : undefined}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              mode={name}
              label={t(`walks.form.${name}`)}
              min={name === 'date' ? today() : undefined}
              {...{ value, onChange }}
              error={error?.message}
            />
          )}
        />
      ))}
      <FormTextField
        control={control}
        name="durationMin"
        label={t('walks.form.duration')}
        hint={t('walks.form.durationHint', {
          min: limits.walkMinMinutes,
          max: limits.walkMaxMinutes,
        })}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="area"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <MeetingAreaField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="areaLabel"
        label={t('walks.form.label')}
        placeholder={t('walks.form.labelExample')}
        hint={t('walks.form.labelHint')}
        limit={limits.title}
      />
      <CompanionField {...companions} />
      <Controller
        control={control}
        name="inviteeIds"
        render={({ field: { value = [], onChange }, fieldState: { error } }) => (
          <InviteeField value={value} onChange={onChange} error={error?.message} />
        )}
      />
      <Section footer={t('walks.form.openHint', { km: limits.openWalkKm })}>
        <RowGroup>
          <Controller
            control={control}
            name="isOpen"
            render={({ field: { value, onChange } }) => (
              <SwitchRow label={t('walks.form.open')} value={value} onChange={onChange} />
            )}
          />
        </RowGroup>
      </Section>
      <SaveState saving={saving} />
      {isAnswered && (
        <Banner
          icon="alert-circle-outline"
          tone="amber"
          message={t('saving.walkAnswered')}
          action={{
            label: t('saving.openWalk'),
            onPress: () => navigation.navigate('Walk', { walkId: id }),
          }}
        />
      )}
      <Button label={t('walks.form.submit')} busy={saving.isSaving} onPress={saving.submit} />
    </Page>
  );
}
