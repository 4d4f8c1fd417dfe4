import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import type { Colour } from '@/theme/tokens';

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, colour = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
