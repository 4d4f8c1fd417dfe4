import { newAnnouncement, nextAnnouncementAt } from '@dos/core/api/businesses/announcements';
import { RADII_KM } from '@dos/core/api/nearby';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { useAnnouncing } from '@/hooks/businesses/use-announcements';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import { useSecondsUntil } from '@/hooks/ui/use-seconds-until';
import { formatMoment } from '@/lib/i18n/dates';
import { newClientId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

interface Props {
  businessId: string;
  lastSentAt: string | undefined;
}

export function AnnouncementForm({ businessId, lastSentAt }: Props): ReactNode {
  const { t } = useTranslation();
  const [id, setId] = useState(newClientId);
  const { control, handleSubmit, reset, showFailure } = useSchemaForm(newAnnouncement, {
    text: '',
    radiusKm: limits.announcementKm,
  });
  const { field: radiusKm } = useController({ control, name: 'radiusKm' });
  const announcing = useAnnouncing(showFailure);
  const hasText = useWatch({ control, name: 'text' }) !== '';
  useDiscardGuard(hasText);
  const nextAt = nextAnnouncementAt(lastSentAt ?? new Date(0));
  const mustWait = useSecondsUntil(nextAt.getTime()) > 0;

  function startOver(isSentAsTyped: boolean): void {
    setId(newClientId());
    // A try whose reply was lost went out before the form was changed.
    if (!isSentAsTyped) return showToast(t('businesses.console.announcements.sentBefore'));
    reset();
    showToast(t('businesses.console.announcements.sent'));
  }

  const send = handleSubmit((fields) =>
    announcing.mutate(
      { params: { id: businessId }, body: { ...fields, id } },
      {
        onSuccess: ({ text, radiusKm }) =>
          startOver(text === fields.text && radiusKm === fields.radiusKm),
      },
    ),
  );

  return (
    <>
      {mustWait && (
        <Banner
          icon="time-outline"
          message={t('businesses.console.announcements.next', { moment: formatMoment(nextAt) })}
        />
      )}
      {(hasText || !mustWait) && (
        <>
          <FormTextField
            control={control}
            name="text"
            label={t('businesses.console.announcements.text')}
            hint={t('businesses.console.announcements.rule')}
            limit={limits.announcement}
            multiline
          />
          <Field label={t('businesses.console.announcements.radius')}>
            <Segments
              label={t('businesses.console.announcements.radius')}
              options={RADII_KM.map((km) => ({ value: km, label: t('common.km', { km }) }))}
              value={radiusKm.value}
              onChange={radiusKm.onChange}
            />
          </Field>
          <Button
            label={t('businesses.console.announcements.send')}
            busy={announcing.isPending}
            onPress={send}
          />
        </>
      )}
    </>
  );
}
