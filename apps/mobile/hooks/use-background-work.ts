import { useHealthUpkeep } from './use-health-upkeep';
import { useLiveUpdates } from './use-live-updates';
import { usePushUpkeep } from './use-push';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function useBackgroundWork(): void {
  useLiveUpdates();
  usePushUpkeep();
  useHealthUpkeep();
}
