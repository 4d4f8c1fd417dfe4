import type { InvitedCarer } from '@dos/core/api/carers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useCarerRemoval } from '@/hooks/carers/use-carers';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  dogId: string;
  invite: InvitedCarer;
}

export function InvitedRow({ dogId, invite }: Props): ReactNode {
  const { t } = useTranslation();
  const removal = useCarerRemoval();
  return (
    <Row
      label={invite.invitedPhone}
      detail={t('carers.expires', { when: formatMoment(invite.expiresAt) })}
      trailing={
        <Button
          label={t('carers.revoke')}
          accessibleName={t('carers.revokeName', { phone: invite.invitedPhone })}
          variant="plainDanger"
          compact
          busy={removal.isPending}
          onPress={() =>
            removal.mutate({
              params: { id: dogId, carerId: invite.id },
              query: { expected: 'pending' },
            })
          }
        />
      }
    />
  );
}
