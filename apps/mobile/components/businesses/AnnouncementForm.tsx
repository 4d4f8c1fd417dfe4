import {
  newAnnouncement,
  nextAnnouncementAt,
  type Announcement,
} from '@dos/core/api/businesses/announcements';
import { RADII_KM } from '@dos/core/api/nearby';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { announcementSave } from '@/hooks/businesses/announcement-save';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { useSecondsUntil } from '@/hooks/ui/use-seconds-until';
import { formatMoment } from '@/lib/i18n/dates';
import { showToast } from '@/lib/toast';

interface Props {
  businessId: string;
  lastSentAt: string | undefined;
}

type Typed = Pick<Announcement, 'text' | 'radiusKm'>;

const BLANK: Typed = { text: '', radiusKm: limits.announcementKm };

/** Each announcement gets a form, and so an id, of its own. */
export function AnnouncementForm(props: Props): ReactNode {
  const [{ turn, initial }, setNext] = useState({ turn: 0, initial: BLANK });
  const startOver = (kept = BLANK): void => setNext({ turn: turn + 1, initial: kept });
  return <OneAnnouncement key={turn} {...props} initial={initial} startOver={startOver} />;
}

function OneAnnouncement({
  businessId,
  lastSentAt,
  initial,
  startOver,
}: Props & { initial: Typed; startOver: (kept?: Typed) => void }): ReactNode {
  const { t } = useTranslation();
  const { form, values, saving } = useSavedForm({
    kind: announcementSave,
    schema: newAnnouncement,
    subject: businessId,
    initial: BLANK,
    typed: initial,
    toInput: (fields, { id }) => ({ params: { id: businessId }, body: { ...fields, id } }),
    onDone: ({ text, radiusKm }): void => {
      const typed = newAnnouncement.parse(form.getValues());
      // A try whose reply was lost went out before the form was changed.
      const isAsTyped = text === typed.text && radiusKm === typed.radiusKm;
      showToast(t(`businesses.console.announcements.${isAsTyped ? 'sent' : 'sentBefore'}`));
      startOver(isAsTyped ? undefined : typed);
    },
  });
  const { control } = form;
  const { field: radiusKm } = useController({ control, name: 'radiusKm' });
  const hasText = values.text !== '';
  const nextAt = nextAnnouncementAt(lastSentAt ?? new Date(0));
  const mustWait = useSecondsUntil(nextAt.getTime()) > 0;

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
          <SaveState saving={saving} />
          <Button
            label={t('businesses.console.announcements.send')}
            busy={saving.isSaving}
            onPress={saving.submit}
          />
        </>
      )}
    </>
  );
}
