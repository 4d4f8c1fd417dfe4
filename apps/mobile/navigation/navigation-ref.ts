import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './params';

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<StackParams>();
