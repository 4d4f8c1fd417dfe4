import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Colour } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  /** Write it out in full, or add "-outline" to one that is: the web build looks for these. */
  name: IconName;
  size?: number;
  colour?: Colour;
}
