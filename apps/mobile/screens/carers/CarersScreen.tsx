import type { Carer } from '@dos/core/api/carers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarerRow } from '@/components/carers/CarerRow';
import { InvitedRow } from '@/components/carers/InvitedRow';
import { InviteForm } from '@/components/carers/InviteForm';
import { LeaveRow } from '@/components/carers/LeaveRow';
import { QueryPage } from '@/components/layout/QueryPage';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account/use-account';
import { useCarers } from '@/hooks/carers/use-carers';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import type { ScreenProps } from '@/navigation/params';

export function CarersScreen({ route }: ScreenProps<'Carers'>): ReactNode {
  const { t } = useTranslation();
  const { dogId } = route.params;
  const account = useAccount();
  const query = useCarers(dogId);
  const name = useMyDogs().data?.items.find(({ id }) => id === dogId)?.name ?? t('carers.thisDog');
  const dog = { id: dogId, name };

  function renderCarers(carers: Carer[]): ReactNode {
    const active = carers.filter((carer) => carer.status === 'active');
    const invited = carers.filter((carer) => carer.status === 'pending');
    const me = active.find(({ person }) => person.id === account.id);
    const isOwner = me?.role === 'owner';
    return (
      <>
        <Section title={t('carers.heading', { name })} footer={t('carers.about')}>
          <RowGroup>
            {active.map((carer) => (
              <CarerRow
                key={carer.id}
                dog={dog}
                carer={carer}
                isManageable={isOwner && carer !== me}
              />
            ))}
          </RowGroup>
        </Section>
        {invited.length > 0 && (
          <Section title={t('carers.pending')}>
            <RowGroup>
              {invited.map((invite) => (
                <InvitedRow key={invite.id} dogId={dogId} invite={invite} />
              ))}
            </RowGroup>
          </Section>
        )}
        {isOwner ? <InviteForm dogId={dogId} /> : me && <LeaveRow dog={dog} carerId={me.id} />}
      </>
    );
  }

  return <QueryPage query={query}>{({ items }) => renderCarers(items)}</QueryPage>;
}
