import { useEffect } from 'react';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { push } from '@/hooks/inbox/push/local-push';
import { usePushPermission } from '@/hooks/inbox/use-push';
import { useSession } from '@/stores/account/session';
import { forgetDogsExcept } from './records';
import { keepReminding } from './reminding';
import { startHealthSync } from './sync';
import { useHealthDues } from './use-health-reminders';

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
