import { useWindowDimensions } from 'react-native';

/** From here on, a layout made for the usual size pushes what matters off the screen. */
const LARGE_FONT_SCALE = 1.5;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
