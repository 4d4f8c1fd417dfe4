import type { OpenedDog } from '@dos/core/api/dogs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { bringBack, passOn } from '@/hooks/nearby/passes';

interface Props {
  dog: OpenedDog;
}

/** "Not for us" on a profile, or the way back from it. */
export function PassRow({ dog }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {dog.isPassed ? (
        <Row
          kind="action"
          icon="eye-outline"
          label={t('nearby.passes.remove')}
          detail={t('nearby.passes.removeHint', { name: dog.name })}
          onPress={() => void bringBack(dog)}
        />
      ) : (
        <Row
          kind="action"
          icon="eye-off-outline"
          label={t('nearby.passes.add')}
          detail={t('nearby.passes.addHint', { name: dog.name })}
          onPress={() => {
            void passOn(dog);
            navigation.goBack();
          }}
        />
      )}
    </RowGroup>
  );
}
