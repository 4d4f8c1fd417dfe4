import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

interface Props {
  dogId: string;
}

export function CareRows({ dogId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="medkit-outline"
        label={t('navigation.Health')}
        onPress={() => navigation.navigate('Health', { dogId })}
      />
      <Row
        icon="people-outline"
        label={t('navigation.Carers')}
        onPress={() => navigation.navigate('Carers', { dogId })}
      />
    </RowGroup>
  );
}
