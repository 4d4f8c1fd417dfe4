import { replyFields, type Review } from '@dos/core/api/businesses/reviews';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useReplying } from '@/hooks/businesses/use-reviews';
import { confirmDiscard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';

interface Props {
  review: Review;
  onClose: () => void;
}

/** Mount it to open it. */
export function ReplySheet({ review, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, showFailure } = useSchemaForm(replyFields, {
    reply: review.reply ?? '',
  });
  const { isDirty } = useFormState({ control });
  const replying = useReplying(showFailure);
  const save = handleSubmit((body) =>
    replying.mutate({ params: { id: review.id }, body }, { onSuccess: onClose }),
  );

  async function askAndClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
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
          busy={replying.isPending}
          onPress={save}
        />
      }
    >
      <FormTextField
        control={control}
        name="reply"
        label={t('businesses.directory.yourReply')}
        hint={t('businesses.directory.yourReplyHint')}
        limit={limits.review}
        multiline
      />
    </Sheet>
  );
}
