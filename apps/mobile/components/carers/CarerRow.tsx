import type { ActiveCarer } from '@dos/core/api/carers';
import type { CaredDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/account/use-account';
import { useCarerRemoval, useOwnershipTransfer } from '@/hooks/carers/use-carers';
import { confirm } from '@/lib/device/confirm/confirm';

interface Props {
  dog: Pick<CaredDog, 'id' | 'name'>;
  carer: ActiveCarer;
  isManageable: boolean;
}

export function CarerRow({ dog, carer, isManageable }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useCarerRemoval();
  const transfer = useOwnershipTransfer();
  const { id: carerId, person, role } = carer;
  const isMe = person.id === useAccount().id;
  const names = { name: person.displayName, dog: dog.name };

  const isSure = (action: 'remove' | 'transfer'): Promise<boolean> =>
    confirm({
      title: t(`carers.${action}Title`, names),
      message: t(`carers.${action}Hint`, names),
      confirmLabel: t(`carers.${action}`),
    });

  async function makeOwner(): Promise<void> {
    if (await isSure('transfer')) transfer.mutate({ params: { id: dog.id }, body: { carerId } });
  }

  async function remove(): Promise<void> {
    if (await isSure('remove')) {
      removal.mutate({ params: { id: dog.id, carerId }, query: { expected: 'active' } });
    }
  }

  return (
    <Row
      leading={<Avatar person={person} />}
      label={isMe ? t('carers.you', names) : person.displayName}
      detail={t(`carers.${role}`)}
      onPress={() => navigation.navigate('Person', { userId: person.id })}
      trailing={
        isManageable && (
          <MoreMenu
            label={t('carers.options', names)}
            disabled={removal.isPending || transfer.isPending}
            title={person.displayName}
            items={[
              { label: t('carers.transfer'), icon: 'swap-horizontal', onPress: makeOwner },
              {
                label: t('carers.remove'),
                icon: 'person-remove-outline',
                danger: true,
                onPress: remove,
              },
            ]}
          />
        )
      }
    />
  );
}
