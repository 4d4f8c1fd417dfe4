import type { IconName } from '@/theme/icons';

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}
