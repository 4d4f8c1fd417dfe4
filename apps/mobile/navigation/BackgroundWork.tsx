import type { ReactNode } from 'react';
import { useHealthUpkeep } from '@/hooks/health/use-health-upkeep';
import { usePushUpkeep } from '@/hooks/inbox/use-push';
import { useSavingUpkeep } from '@/hooks/saving/use-saving-upkeep';
import { useLiveUpdates } from '@/hooks/shell/use-live-updates';

/** Runs for as long as someone is signed in, whichever screen is open, and draws nothing. */
export function BackgroundWork(): ReactNode {
  useLiveUpdates();
  usePushUpkeep();
  useHealthUpkeep();
  useSavingUpkeep();
  return null;
}
