import type { Message } from '@dos/core/api/chat';
import type { Person } from '@dos/core/api/common';
import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Platform,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type ViewToken,
} from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { PagedQuery } from '@/hooks/api/use-api';
import { useReadMarks } from '@/hooks/chat/use-read-marks';
import { formatPastDay } from '@/lib/i18n/relative-time';
import { space } from '@/theme/tokens';
import { MessageBubble } from './MessageBubble';

interface Props {
  query: PagedQuery<Message>;
  person: Person;
}

/** Follows new messages from the bottom, and holds still for someone who is reading further up. */
const FOLLOW_NEWEST = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** A message is in view when all of it shows, or when it fills this much of the list. */
const IN_VIEW = { viewAreaCoveragePercentThreshold: 20 };

/** Upside down, so that it starts at the newest message and stays there when the keyboard opens. */
export function MessageList({ query, person }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<Message>>(null);
  const [openPhotoUrl, setOpenPhotoUrl] = useState<string>();
  const {
    data: messages = [],
    hasNextPage,
    isFetching,
    isFetchNextPageError,
    fetchNextPage,
  } = query;
  const [wantsOlderThan, setWantsOlderThan] = useState<string>();
  const oldestId = messages.at(-1)?.id;

  // The top can be reached while the thread is still catching up, so the wish waits its turn.
  const isOlderDue = wantsOlderThan === oldestId && hasNextPage && !isFetching && !query.isError;
  useEffect(() => {
    if (isOlderDue) void fetchNextPage();
  }, [isOlderDue, fetchNextPage]);

  const ownNewestId = messages[0]?.senderId === person.id ? undefined : messages[0]?.id;
  useEffect(() => {
    if (ownNewestId) list.current?.scrollToOffset({ offset: 0 });
  }, [ownNewestId]);

  const [idsInView, setIdsInView] = useState<string[]>([]);
  // The list refuses a new callback once it is mounted.
  const noteInView = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setIdsInView(viewableItems.map(({ key }) => key)),
    [],
  );
  useReadMarks(messages.filter(({ id }) => idsInView.includes(id)));

  function renderMessage({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    const older = messages[index + 1];
    return (
      <View style={styles.item}>
        {!(older && isSameDay(older.sentAt, item.sentAt)) && (
          <Text variant="caption" colour="secondary" strong centred style={styles.day}>
            {formatPastDay(item.sentAt)}
          </Text>
        )}
        <MessageBubble
          message={item}
          isOwn={item.senderId !== person.id}
          onOpenPhoto={setOpenPhotoUrl}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={Platform.select({ web: 0 } as const)}
        data={messages}
        renderItem={renderMessage}
        initialNumToRender={16}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={noteInView}
        onEndReached={() => setWantsOlderThan(oldestId)}
        ListFooterComponent={
          isFetchNextPageError ? (
            <Button
              variant="plain"
              label={t('common.loadMore')}
              onPress={() => void fetchNextPage()}
            />
          ) : hasNextPage ? (
            <Skeleton count={1} height={48} />
          ) : null
        }
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        keyboardDismissMode={Platform.select({ native: 'on-drag' } as const)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {openPhotoUrl && (
        <PhotoViewer
          urls={[openPhotoUrl]}
          subject={person.displayName}
          onClose={() => setOpenPhotoUrl(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  item: { paddingTop: 6 },
  day: { paddingVertical: space.md },
});
