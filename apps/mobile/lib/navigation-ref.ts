import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();

/** At a cold start this waits for the navigator. */
export function whenNavigable(navigate: () => void): void {
  if (navigationRef.isReady()) return navigate();
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    navigate();
  });
}
