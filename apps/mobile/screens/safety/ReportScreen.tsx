import { newReport } from '@dos/core/api/safety';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import { useReport } from '@/hooks/safety/use-safety';
import { newClientId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/params';

const reportForm = newReport.pick({ reason: true });

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(newClientId);
  const form = useSchemaForm(reportForm, { reason: '' });
  const report = useReport(form.showFailure);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function finish(): void {
    allowLeaving();
    showToast(t('safety.reported'));
    navigation.goBack();
  }

  const submit = form.handleSubmit(({ reason }) =>
    report.mutate({ body: { id, ...route.params, reason } }, { onSuccess: finish }),
  );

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
      <Button label={t('safety.send')} busy={report.isPending} onPress={() => void submit()} />
    </Page>
  );
}
