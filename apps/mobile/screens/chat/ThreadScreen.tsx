import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Composer } from '@/components/chat/Composer';
import { MeetingBar } from '@/components/chat/MeetingBar';
import { MessageList } from '@/components/chat/MessageList';
import { PersonTitle } from '@/components/chat/PersonTitle';
import { FirstMeeting } from '@/components/friends/FirstMeeting';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { Page } from '@/components/layout/Page';
import { QueryPage } from '@/components/layout/QueryPage';
import { StaleNote } from '@/components/layout/StaleNote';
import { SafetyHeader } from '@/components/safety/SafetyHeader';
import { Banner } from '@/components/ui/Banner';
import { Notice } from '@/components/ui/Notice';
import { useConversation, useMessages } from '@/hooks/chat/use-chat';
import { openReport } from '@/hooks/safety/use-safety';
import { isRefusal } from '@/lib/api/failures';
import type { ScreenProps } from '@/navigation/params';
import { space } from '@/theme/tokens';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const messages = useMessages(conversationId);
  const chat = { type: 'conversation', id: conversationId } as const;

  if (isRefusal(conversation.error, 'not_found')) {
    return (
      <Page>
        <HeaderOptions title={t('navigation.Thread')} />
        <Notice
          icon="lock-closed-outline"
          title={t('chat.closed')}
          message={t('chat.goneHint')}
          action={{ label: t('safety.report.conversation'), onPress: () => openReport(chat) }}
        />
      </Page>
    );
  }
  if (!conversation.data) return <QueryPage query={conversation}>{() => null}</QueryPage>;

  const { person, isOpen } = conversation.data;
  return (
    // The keyboard covers the home bar, so the room that is left for it goes under the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      <SafetyHeader title={person.displayName} person={person} target={chat} />
      <PersonTitle person={person} />
      {isOpen && <MeetingBar friendId={person.id} />}
      {messages.data?.length ? (
        <>
          <View style={styles.note}>
            <StaleNote query={messages} />
          </View>
          <MessageList query={messages} person={person} />
        </>
      ) : (
        <QueryPage query={messages}>
          {() =>
            isOpen && (
              <>
                <Notice
                  icon="chatbubble-outline"
                  title={t('chat.sayHello')}
                  message={t('chat.sayHelloHint', { name: person.displayName })}
                />
                <FirstMeeting friendId={person.id} />
              </>
            )
          }
        </QueryPage>
      )}
      <View style={{ paddingBottom: bottom }}>
        {isOpen ? (
          <Composer conversationId={conversationId} messages={messages.data} />
        ) : (
          <View style={styles.closed}>
            <Banner icon="lock-closed-outline" message={t('chat.closedHint')} />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: { paddingHorizontal: space.lg },
  closed: { padding: space.lg },
});
