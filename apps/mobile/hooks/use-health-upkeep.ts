import { useEffect } from 'react';
import { forgetDogsExcept } from '@/lib/health/records';
import { keepReminding } from '@/lib/health/reminding';
import { startHealthSync } from '@/lib/health/sync';
import { push } from '@/lib/push/local-push';
import { useSession } from '@/stores/session';
import { useMyDogs } from './use-dogs';
import { useHealthDues } from './use-health-reminders';
import { usePushPermission } from './use-push';

/** A 401 counts: the next person at this phone must not get this account's reminders. */
function clearIfSignedOut(): void {
  if (!useSession.getState().session) void push.clear();
}

/** Replays queued edits, keeps reminders set, and forgets dogs that are no longer cared for. */
export function useHealthUpkeep(): void {
  const dogs = useMyDogs().data?.items;
  const dues = useHealthDues();
  const mayNotify = usePushPermission() === 'granted';

  useEffect(() => startHealthSync(), []);
  useEffect(() => clearIfSignedOut, []);
  useEffect(() => keepReminding(dues, mayNotify), [dues, mayNotify]);
  useEffect(() => {
    if (dogs) forgetDogsExcept(dogs.map(({ id }) => id));
  }, [dogs]);
}
