import { newInvite, type InviteOutcome } from '@dos/core/api/carers';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { SaveState } from '@/components/saving/SaveState';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { inviteSave } from '@/hooks/carers/invite-save';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import { showToast } from '@/lib/toast';

interface Props {
  dogId: string;
}

/** Each invite gets a form of its own. */
export function InviteForm({ dogId }: Props): ReactNode {
  const [turn, setTurn] = useState(0);
  return <OneInvite key={turn} dogId={dogId} startOver={() => setTurn(turn + 1)} />;
}

function OneInvite({ dogId, startOver }: Props & { startOver: () => void }): ReactNode {
  const { t } = useTranslation();

  function newsOf(outcome: InviteOutcome | true): string {
    if (outcome === true) return t('saving.saved', { title: t('saving.titles.invite') });
    const { invitedPhone: phone, wasAlreadyInvited } = outcome;
    return t(wasAlreadyInvited ? 'carers.alreadyInvited' : 'carers.invited', { phone });
  }

  const { form, saving } = useSavedForm({
    kind: inviteSave,
    schema: newInvite,
    subject: dogId,
    initial: { phone: '' },
    toInput: (body) => ({ params: { id: dogId }, body }),
    onDone: (outcome) => {
      showToast(newsOf(outcome));
      startOver();
    },
  });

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
          onSubmitEditing={saving.submit}
        />
        <SaveState saving={saving} />
        <Button label={t('carers.invite')} busy={saving.isSaving} onPress={saving.submit} />
      </Card>
    </Section>
  );
}
