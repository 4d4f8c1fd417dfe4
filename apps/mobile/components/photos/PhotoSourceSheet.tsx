import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { MenuItem } from '@/hooks/ui/menu-item';
import type { PhotoSource } from '@/lib/device/images/types';

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  onChoose: (source: PhotoSource) => void;
  onRemove?: () => void;
}

export function PhotoSourceSheet({ onChoose, onRemove, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const items: MenuItem[] = [
    { label: t('photos.fromLibrary'), icon: 'images-outline', onPress: () => onChoose('library') },
    { label: t('photos.fromCamera'), icon: 'camera-outline', onPress: () => onChoose('camera') },
  ];
  if (onRemove) {
    items.push({
      label: t('photos.remove'),
      icon: 'trash-outline',
      danger: true,
      onPress: onRemove,
    });
  }
  return <MenuSheet {...sheet} items={items} />;
}
