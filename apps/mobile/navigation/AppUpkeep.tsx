import { useEffect, type ReactNode } from 'react';
import { useSessionUpkeep } from '@/hooks/account/use-session-upkeep';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { finishErasingPhotos, keepShownPhotos } from '@/lib/device/images/shown-photos';
import { followReleases } from '@/lib/device/releases';
import { navigationRef } from '@/lib/navigation-ref';
import { useSession } from '@/stores/account/session';

/** Every form is on a pushed screen, or comes before navigation, as sign-in does. */
function isAtRest(): boolean {
  return navigationRef.isReady() && navigationRef.getRootState()?.routes.length === 1;
}

/** Runs whether or not anyone is signed in, and draws nothing. */
export function AppUpkeep(): ReactNode {
  const userId = useSession(({ session }) => session?.userId);
  const isOnline = useIsOnline();
  useSessionUpkeep();
  useEffect(() => followReleases(isAtRest), []);
  useEffect(() => {
    if (userId) void keepShownPhotos();
  }, [userId]);
  useEffect(() => {
    if (isOnline) finishErasingPhotos();
  }, [isOnline]);
  return null;
}
