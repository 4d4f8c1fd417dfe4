import type { Message } from '@dos/core/api/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatTime } from '@/lib/i18n/dates';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  message: Message;
  isOwn: boolean;
  onOpenPhoto: (url: string) => void;
}

export function MessageBubble({ message, isOwn, onOpenPhoto }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, photoUrl, sentAt, readAt } = message;
  return (
    <View
      role="article"
      aria-label={t(isOwn ? 'chat.own' : 'chat.theirs')}
      style={[styles.bubble, isOwn && styles.own, photoUrl !== null && styles.withPhoto]}
    >
      {photoUrl && (
        <Tappable aria-label={t('chat.openPhoto')} onPress={() => onOpenPhoto(photoUrl)}>
          <Photo url={photoUrl} size="card" style={styles.photo} />
        </Tappable>
      )}
      {text !== '' && (
        <Text selectable colour={isOwn ? 'white' : 'text'} style={styles.text}>
          {text}
        </Text>
      )}
      <Inline gap="xs" style={styles.status}>
        <Text variant="caption" colour={isOwn ? 'white' : 'secondary'}>
          {formatTime(sentAt)}
        </Text>
        {isOwn && (
          <View accessible role="img" aria-label={t(readAt ? 'chat.read' : 'chat.sent')}>
            <Icon name={readAt ? 'checkmark-done' : 'checkmark'} size={16} colour="white" />
          </View>
        )}
      </Inline>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: palette.solidBlue },
  withPhoto: { width: 240 },
  photo: { aspectRatio: 1, marginBottom: space.xs, borderRadius: radius.field },
  text: { paddingHorizontal: space.sm, paddingTop: space.xs },
  status: { alignSelf: 'flex-end', paddingHorizontal: space.sm, paddingVertical: 2 },
}));
