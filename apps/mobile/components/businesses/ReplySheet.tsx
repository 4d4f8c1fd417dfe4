import { replyFields, type Review } from '@dos/core/api/businesses/reviews';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { SaveState } from '@/components/saving/SaveState';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { replySave } from '@/hooks/businesses/review-saves';
import { confirmDiscard } from '@/hooks/forms/use-discard-guard';
import { useSavedForm } from '@/hooks/saving/use-saved-form';

interface Props {
  review: Review;
  onClose: () => void;
}

/** Mount it to open it. */
export function ReplySheet({ review, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, saving, isDirty, discard } = useSavedForm({
    kind: replySave,
    schema: replyFields,
    id: review.id,
    initial: { reply: review.reply ?? '' },
    toInput: ({ reply }, { id }) => ({
      businessId: review.businessId,
      id,
      reply,
      answers: { stars: review.stars, text: review.text },
    }),
    onDone: onClose,
  });

  async function askAndClose(): Promise<void> {
    if (isDirty && !(await confirmDiscard())) return;
    discard();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('businesses.directory.replyName', {
        action: t('businesses.directory.reply'),
        name: review.author.displayName,
      })}
      onClose={askAndClose}
      footer={
        <Button
          label={t('businesses.directory.saveReply')}
          busy={saving.isSaving}
          onPress={saving.submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="reply"
        label={t('businesses.directory.yourReply')}
        hint={t('businesses.directory.yourReplyHint')}
        limit={limits.review}
        multiline
      />
      <SaveState saving={saving} />
    </Sheet>
  );
}
