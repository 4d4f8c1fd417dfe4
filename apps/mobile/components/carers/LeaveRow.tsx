import type { CaredDog } from '@dos/core/api/dogs';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLeaving } from '@/hooks/carers/use-carers';
import { confirm } from '@/lib/device/confirm/confirm';

interface Props {
  dog: Pick<CaredDog, 'id' | 'name'>;
  carerId: string;
}

export function LeaveRow({ dog, carerId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaving = useLeaving(() => navigation.dispatch(StackActions.popToTop()));

  async function leave(): Promise<void> {
    const isSure = await confirm({
      title: t('carers.leaveTitle', { dog: dog.name }),
      message: t('carers.leaveHint'),
      confirmLabel: t('carers.leave'),
    });
    if (isSure) leaving.mutate({ params: { id: dog.id, carerId }, query: { expected: 'active' } });
  }

  return (
    <RowGroup>
      <Row icon="exit-outline" kind="danger" label={t('carers.leaveRow')} onPress={leave} />
    </RowGroup>
  );
}
