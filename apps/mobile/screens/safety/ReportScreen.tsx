import { newReport } from '@dos/core/api/safety';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { SaveState } from '@/components/saving/SaveState';
import { Button } from '@/components/ui/Button';
import { reportSave } from '@/hooks/safety/report-save';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/params';

const reportForm = newReport.pick({ reason: true });

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { form, saving } = useSavedForm({
    kind: reportSave,
    schema: reportForm,
    subject: route.params.targetId,
    initial: { reason: '' },
    toInput: ({ reason }, { id }) => ({ id, ...route.params, reason }),
    onDone: () => {
      showToast(t('safety.reported'));
      navigation.goBack();
    },
  });

  return (
    <Page>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('safety.reason')}
        hint={t('safety.reasonHint')}
        limit={limits.reportReason}
        multiline
      />
      <SaveState saving={saving} />
      <Button label={t('safety.send')} busy={saving.isSaving} onPress={saving.submit} />
    </Page>
  );
}
