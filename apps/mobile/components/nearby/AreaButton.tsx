import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { MenuButton } from './MenuButton';

interface Props {
  onPress: () => void;
}

export function AreaButton({ onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { areaName, visiting } = useAccount();
  const name = visiting?.areaName ?? areaName;
  return (
    <MenuButton
      icon={visiting ? 'compass' : 'location'}
      label={name ?? t('nearby.area')}
      accessibleName={
        name ? t(visiting ? 'nearby.visit.named' : 'nearby.areaNamed', { name }) : undefined
      }
      onPress={onPress}
    />
  );
}
