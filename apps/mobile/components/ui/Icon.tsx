import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconProps } from '@/theme/icons';
import { usePalette } from '@/theme/styles';

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, colour = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
