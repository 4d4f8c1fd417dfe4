import type { Message } from '@dos/core/api/chat';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useInputStyles } from '@/components/forms/input-styles';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { UploadBar } from '@/components/photos/UploadBar';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Photo } from '@/components/ui/Photo';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useComposer } from '@/hooks/chat/use-composer';
import { paletteStyles, usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';

interface Props {
  conversationId: string;
  messages: Message[] | undefined;
}

/** A phone's field grows with its text. A browser's has to be told to. */
const growWithText: object | undefined = Platform.select({ web: { fieldSizing: 'content' } });

export function Composer({ conversationId, messages }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const [isChoosing, setIsChoosing] = useState(false);
  const { draft, photo, length, canSend, setText, saving } = useComposer(conversationId, messages);
  const isTooLong = length > limits.message;

  return (
    <Stack gap="sm" style={styles.composer}>
      {photo.problem === undefined ? (
        <SaveState saving={saving} />
      ) : (
        <Banner
          icon="cloud-upload-outline"
          tone="amber"
          message={photo.problem}
          action={photo.retry && { label: t('common.retry'), onPress: photo.retry }}
        />
      )}
      {draft.photoUrl !== null && (
        <Inline style={styles.attachment}>
          <View>
            {photo.url ? (
              <Photo url={photo.url} size="thumb" label={t('chat.attached')} style={styles.thumb} />
            ) : (
              <View style={styles.thumb} />
            )}
            {photo.progress !== null && (
              <UploadBar label={t('chat.attached')} progress={photo.progress} style={styles.bar} />
            )}
          </View>
          <IconButton
            icon="close"
            ground="fill"
            colour="text"
            label={t('photos.remove')}
            onPress={photo.remove}
          />
        </Inline>
      )}
      {length >= limits.message * 0.8 && (
        <Text
          role={isTooLong ? 'alert' : undefined}
          variant="caption"
          colour={isTooLong ? 'red' : 'secondary'}
          centred
        >
          {t(isTooLong ? 'chat.tooLong' : 'common.counter', { length, max: limits.message })}
        </Text>
      )}
      <Inline gap="xs" style={styles.controls}>
        <IconButton
          icon="image-outline"
          label={t('chat.addPhoto')}
          onPress={() => setIsChoosing(true)}
        />
        <TextInput
          multiline
          aria-label={t('chat.field')}
          placeholder={t('chat.field')}
          placeholderTextColor={palette.secondary}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={setText}
          style={[
            inputStyles.box,
            inputStyles.text,
            styles.input,
            growWithText,
            isTooLong && inputStyles.invalid,
          ]}
        />
        <IconButton
          icon="arrow-up"
          ground="solidBlue"
          colour="white"
          label={t('chat.send')}
          disabled={!canSend}
          busy={saving.isSaving}
          onPress={saving.submit}
        />
      </Inline>
      <PhotoSourceSheet
        title={t('chat.addPhoto')}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        onChoose={photo.choose}
      />
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  composer: { padding: space.sm },
  controls: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 10,
    borderRadius: size.touch / 2,
    outlineColor: palette.blue,
  },
  attachment: { paddingLeft: size.touch + space.xs },
  thumb: { width: 72, height: 72, borderRadius: radius.field },
  bar: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
}));
