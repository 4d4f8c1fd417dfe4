import type { CaredDog } from '@dos/core/api/dogs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDogChange } from '@/hooks/dogs/use-dog-change';

interface Props {
  dog: CaredDog;
  onMarked: () => void;
}

/** Lets the owner say that a dog has died, once they have read what will happen. */
export function FarewellButton({ dog, onMarked }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { change, isPending } = useDogChange(dog);
  const { name } = dog;
  const close = (): void => setIsOpen(false);

  function mark(): void {
    change({ hasDied: true }, () => {
      close();
      onMarked();
    });
  }

  return (
    <>
      {!dog.hasDied && (
        <Button
          variant="plain"
          label={t('dogs.died.button', { name })}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        title={t('dogs.died.title')}
        visible={isOpen}
        onClose={close}
        footer={<Button label={t('dogs.died.confirm', { name })} busy={isPending} onPress={mark} />}
      >
        <RowGroup>
          <Row icon="images-outline" label={t('dogs.died.kept')} />
          <Row icon="leaf-outline" label={t('dogs.died.nearby', { name })} />
          <Row icon="notifications-off-outline" label={t('dogs.died.reminders')} />
        </RowGroup>
        <Text variant="footnote" colour="secondary" centred>
          {t('dogs.died.undoable')}
        </Text>
      </Sheet>
    </>
  );
}
