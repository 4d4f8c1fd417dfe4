import { visitingApi } from '@dos/core/api/nearby';
import type { PushSubject } from '@/hooks/inbox/push/push';
import { request } from '@/lib/api/client';
import { navigationRef, whenNavigable } from '@/lib/navigation-ref';
import { showFailure } from '@/lib/toast';
import { cachedAccount } from '@/stores/account/cache-upkeep';
import { showNewestDogs } from '@/stores/nearby/search';

const OPENERS: Record<PushSubject['type'], (id: string, tab?: string) => void> = {
  conversation: (conversationId) => navigationRef.navigate('Thread', { conversationId }),
  friendship: () => navigationRef.navigate('Friends'),
  walk: (walkId) => navigationRef.navigate('Walk', { walkId }),
  invite: (inviteId) => navigationRef.navigate('Invites', { inviteId }),
  dog: (dogId) => navigationRef.navigate('Dog', { dogId }),
  health: (dogId, tab) => navigationRef.navigate('Health', { dogId, tab }),
  business: (businessId) => navigationRef.navigate('Listing', { businessId }),
  export: () => navigationRef.navigate('DataExport'),
  nearby() {
    // The news is of dogs near home.
    if (cachedAccount()?.visiting) request(visitingApi.end, {}).catch(showFailure);
    showNewestDogs();
    navigationRef.navigate('Tabs', { screen: 'Nearby' }, { pop: true });
  },
};

/** Opens what a notification is about. */
export function openSubject({ type, id, tab }: PushSubject): void {
  whenNavigable(() => OPENERS[type](id, tab));
}
