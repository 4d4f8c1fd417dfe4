import { newInvite } from '@dos/core/api/carers';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useCarerInvitation } from '@/hooks/carers/use-carers';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import { showToast } from '@/lib/toast';

interface Props {
  dogId: string;
}

/** It sends no client id: the number itself makes a repeat the same invite. */
export function InviteForm({ dogId }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(newInvite, { phone: '' });
  const invitation = useCarerInvitation(form.showFailure);

  const send = form.handleSubmit((body) =>
    invitation.mutate(
      { params: { id: dogId }, body },
      {
        onSuccess: ({ invitedPhone: phone, wasAlreadyInvited }) => {
          form.reset();
          showToast(t(wasAlreadyInvited ? 'carers.alreadyInvited' : 'carers.invited', { phone }));
        },
      },
    ),
  );

  return (
    <Section title={t('carers.inviteHeading')}>
      <Card>
        <FormTextField
          control={form.control}
          name="phone"
          label={t('carers.phone')}
          hint={t('carers.phoneHint', { days: limits.inviteDays, max: limits.coCarers })}
          placeholder={t('account.signIn.phonePlaceholder')}
          inputMode="tel"
          autoComplete="off"
          onSubmitEditing={() => send()}
        />
        <Button label={t('carers.invite')} busy={invitation.isPending} onPress={send} />
      </Card>
    </Section>
  );
}
