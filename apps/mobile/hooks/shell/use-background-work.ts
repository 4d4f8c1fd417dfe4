import { useHealthUpkeep } from '@/hooks/health/use-health-upkeep';
import { usePushUpkeep } from '@/hooks/inbox/use-push';
import { useSavingUpkeep } from '@/hooks/saving/use-saving-upkeep';
import { useLiveUpdates } from './use-live-updates';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function useBackgroundWork(): void {
  useLiveUpdates();
  usePushUpkeep();
  useHealthUpkeep();
  useSavingUpkeep();
}
