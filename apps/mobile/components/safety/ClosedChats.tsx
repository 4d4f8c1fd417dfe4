import { toCalendarDate } from '@dos/core/calendar';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useClosedChats } from '@/hooks/safety/use-blocked';
import { formatDay, formatTime } from '@/lib/i18n/dates';

/** Chats that closed from the other side. They name nobody, and can only be reported. */
export function ClosedChats(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: chats, hasNextPage, fetchNextPage } = useClosedChats();
  if (!chats?.length) return null;
  return (
    <Section title={t('safety.closedChats')} footer={t('safety.closedChatsHint')}>
      <RowGroup>
        {chats.map(({ id, lastMessageAt }) => (
          <Row
            key={id}
            icon="flag"
            label={t('safety.report.conversation')}
            detail={t('safety.lastMessage', {
              day: formatDay(toCalendarDate(new Date(lastMessageAt))),
              time: formatTime(lastMessageAt),
            })}
            onPress={() =>
              navigation.navigate('Report', { targetType: 'conversation', targetId: id })
            }
          />
        ))}
      </RowGroup>
      {hasNextPage && (
        <Button variant="plain" label={t('common.loadMore')} onPress={() => void fetchNextPage()} />
      )}
    </Section>
  );
}
