import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { push } from '@/lib/push/local-push';
import type { PushPermission } from '@/lib/push/push';
import { openSubject } from '@/navigation/open-subject';
import { useIsOnline } from './use-is-online';

/** Null until the device has said. */
export const usePushPermission = create<PushPermission | null>(() => null);

async function notePermission(answer: Promise<PushPermission>): Promise<void> {
  usePushPermission.setState(await answer, true);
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
    return focusManager.subscribe((isFocused) => isFocused && check());
  }, []);

  useEffect(() => {
    // A failed registration is repeated with the next connection.
    if (isGranted && isOnline) push.registerDevice().catch(() => undefined);
  }, [isGranted, isOnline]);
}
