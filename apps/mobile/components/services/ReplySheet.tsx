import { replyFields, type Review } from '@dos/core/api/reviews';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useReplying } from '@/hooks/use-reviews';
import { useSchemaForm } from '@/hooks/use-schema-form';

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
      title={t('services.replyName', {
        action: t('services.reply'),
        name: review.author.displayName,
      })}
      onClose={askAndClose}
      footer={<Button label={t('services.saveReply')} busy={replying.isPending} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="reply"
        label={t('services.yourReply')}
        hint={t('services.yourReplyHint')}
        limit={limits.review}
        multiline
      />
    </Sheet>
  );
}
