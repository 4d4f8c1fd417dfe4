import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '@/hooks/ui/screen-context';
import { size, space } from '@/theme/tokens';

/** How far above the screen's bottom edge the tab bar floats. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** The room that content leaves at the bottom for the home bar and, on a tab, the tab bar. */
export function useBottomClearance(): number {
  const { isOnTab } = use(ScreenContext);
  return useTabBarLift() + (isOnTab ? size.tabBar : 0) + space.md;
}
