import { newReport, type ReportTarget } from '@dos/core/api/safety';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { LimitNote } from '@/components/safety/LimitNote';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { reportSave } from '@/hooks/safety/report-save';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/params';

const reportForm = newReport.pick({ reason: true });

/** What the reporter is told will be copied. */
const COPIES: Partial<Record<ReportTarget, 'user' | 'chat'>> = {
  user: 'user',
  conversation: 'chat',
  message: 'chat',
};

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { targetType, targetId } = route.params;
  const { form, saving } = useSavedForm({
    kind: reportSave,
    schema: reportForm,
    // A reply has its review's id.
    subject: targetType === 'reply' ? `reply:${targetId}` : targetId,
    initial: { reason: '' },
    toInput: ({ reason }, { id }) => ({ id, ...route.params, reason }),
    onDone: () => {
      showToast(t('safety.reported'));
      navigation.goBack();
    },
  });

  return (
    <Page>
      <LimitNote limit="reports" />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('safety.reason')}
        hint={t('safety.reasonHint')}
        limit={limits.reportReason}
        multiline
      />
      <Banner
        icon="documents-outline"
        message={t(`safety.copy.${COPIES[targetType] ?? 'other'}`, {
          count: limits.reportedMessages,
        })}
      />
      <SaveState saving={saving} />
      <Button label={t('safety.send')} busy={saving.isSaving} onPress={saving.submit} />
    </Page>
  );
}
