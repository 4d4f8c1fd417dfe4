import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { push } from '@/hooks/inbox/push/local-push';
import type { PushPermission } from '@/hooks/inbox/push/push';
import { openSubject } from './open-subject';

/** Null until the device has said. */
export const usePushPermission = create<PushPermission | null>(() => null);

async function notePermission(answer: Promise<PushPermission>): Promise<void> {
  const permission = await answer;
  // Android would let us ask a second time, but one "no" holds until the next launch.
  const staysDenied = permission === 'undetermined' && usePushPermission.getState() === 'denied';
  if (!staysDenied) usePushPermission.setState(permission, true);
}

/** Call it right after the user does something that they will want to hear back about. */
export async function askForNotifications(): Promise<void> {
  if (usePushPermission.getState() === 'undetermined')
    await notePermission(push.requestPermission());
}

/** Follows the permission without asking for it, registers the device and opens what is tapped. */
export function usePushUpkeep(): void {
  const isGranted = usePushPermission() === 'granted';
  const isOnline = useIsOnline();

  useEffect(() => push.onTap(openSubject), []);

  useEffect(() => {
    const check = (): void => void notePermission(push.readPermission());
    check();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && check());
    return () => {
      unsubscribe();
      usePushPermission.setState(null, true);
    };
  }, []);

  useEffect(() => {
    // A failed registration is repeated with the next connection.
    if (isGranted && isOnline) push.registerDevice().catch(() => undefined);
  }, [isGranted, isOnline]);
}
