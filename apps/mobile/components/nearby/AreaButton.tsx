import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '@/hooks/account/use-account';
import { MenuButton } from './MenuButton';

/** On a narrower phone the town's name needs the room. */
const WIDTH_FOR_ICON = 360;

interface Props {
  onPress: () => void;
}

export function AreaButton({ onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { areaName, visiting } = useAccount();
  const name = visiting?.areaName ?? areaName;
  const icon = visiting ? 'compass' : 'location';
  const hasRoom = useWindowDimensions().width >= WIDTH_FOR_ICON;
  return (
    <MenuButton
      icon={hasRoom ? icon : null}
      label={name ?? t('nearby.area')}
      accessibleName={
        name ? t(visiting ? 'nearby.visit.named' : 'nearby.areaNamed', { name }) : undefined
      }
      onPress={onPress}
    />
  );
}
