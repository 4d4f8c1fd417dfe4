import type { Person } from '@dos/core/api/common';
import {
  friendsApi,
  linkOf,
  type Friendship,
  type FriendshipLink,
  type NewFriendRequest,
} from '@dos/core/api/friends/friendships';
import { limits } from '@dos/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiPages, type PagedQuery } from '@/hooks/api/use-api';
import { askForNotifications } from '@/hooks/inbox/use-push';
import { editCachedPages } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { confirm } from '@/lib/device/confirm/confirm';
import { newClientId } from '@/lib/ids';
import { showFailure } from '@/lib/toast';
import { expectLink, settleLink } from './link-cache';

/** Where the viewer came across someone, and how the viewer introduces themselves. */
export type Via = ({ viaDogId: string } | { viaWalkId: string }) &
  Pick<NewFriendRequest, 'fromDogId' | 'reason'>;

interface Change {
  send: () => Promise<Friendship>;
  person: Person;
  before: FriendshipLink | null;
  /** Shown until the server answers. */
  expected: FriendshipLink | null;
}

interface FriendshipActions {
  request: (via: Via) => void;
  accept: () => void;
  decline: () => void;
  /** Withdraws a request, or asks and then unfriends. */
  cancel: () => void;
}

export function useFriendships(state: FriendshipLink['state']): PagedQuery<Friendship> {
  return useApiPages(friendsApi.list, { query: { state, limit: limits.pageSize } });
}

/** Every friend, for choosing among them. */
export function useAllFriends(): PagedQuery<Friendship> {
  const query = useFriendships('friends');
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/** Each action shows at once, and is undone with a toast if it is refused. */
export function useFriendshipActions(
  person: Person,
  link: FriendshipLink | null,
): FriendshipActions {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    // In turn, so that a quick cancel cannot overtake its request.
    scope: { id: 'friendships' },
    mutationFn: ({ send }: Change) => send(),
    onMutate: (change) => expectLink(change.person.id, change.expected),
    onSuccess: (friendship) => {
      const current = linkOf(friendship);
      settleLink(friendship.person.id, current);
      editCachedPages(friendsApi.list, (items) =>
        items.filter(({ id, status }) => id !== friendship.id || status === friendship.status),
      );
      if (current) void askForNotifications();
    },
    onError: (error, change) => {
      settleLink(change.person.id, change.before);
      showFailure(error);
    },
  });

  function decide(decision: 'accept' | 'decline' | 'cancel'): void {
    if (!link) return;
    const params = { id: link.id };
    const query = { expected: link.state === 'friends' ? 'accepted' : 'pending' } as const;
    mutate({
      send: () =>
        decision === 'cancel'
          ? request(friendsApi.cancel, { params, query })
          : request(friendsApi[decision], { params }),
      person,
      before: link,
      expected: decision === 'accept' ? { ...link, state: 'friends' } : null,
    });
  }

  async function cancel(): Promise<void> {
    const isSure =
      link?.state !== 'friends' ||
      (await confirm({
        title: t('friends.unfriendTitle', { name: person.displayName }),
        message: t('friends.unfriendHint'),
        confirmLabel: t('friends.unfriend'),
      }));
    if (isSure) decide('cancel');
  }

  return {
    request: (via) => {
      const id = newClientId();
      const body = 'viaDogId' in via ? { id, ...via } : { id, ...via, toUserId: person.id };
      mutate({
        send: () => request(friendsApi.request, { body }),
        person,
        before: link,
        expected: { id, state: 'requested', conversationId: null },
      });
    },
    accept: () => decide('accept'),
    decline: () => decide('decline'),
    cancel: () => void cancel(),
  };
}
