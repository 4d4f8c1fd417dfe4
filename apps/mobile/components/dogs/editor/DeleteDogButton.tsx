import type { CaredDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useDogRemoval } from '@/hooks/dogs/use-dog-removal';
import { confirm } from '@/lib/device/confirm/confirm';

interface Props {
  dog: CaredDog;
}

export function DeleteDogButton({ dog: { id, name, isShared } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useDogRemoval(() => navigation.navigate('Tabs', { screen: 'Me' }, { pop: true }));

  async function askAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dogs.delete.title', { name }),
      message: t(isShared ? 'dogs.delete.sharedHint' : 'dogs.delete.hint', { name }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) removal.mutate({ params: { id } });
  }

  return (
    <Button
      variant="plainDanger"
      label={t('dogs.delete.button')}
      busy={removal.isPending}
      onPress={() => void askAndDelete()}
    />
  );
}
