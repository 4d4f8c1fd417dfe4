import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from '@/components/layout/keyboard';
import { ScrollerContext } from '@/hooks/forms/first-error';
import { paletteStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { Toasts } from './Toasts';

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** After it has left the screen. Not called on Android. */
  onDismiss?: () => void;
  /** Full height, and the content does its own scrolling and padding: for lists and maps. */
  tall?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  visible,
  onClose,
  onDismiss,
  tall,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollerRef = useRef<ScrollView>(null);
  return (
    <Overlay
      aria-label={title}
      visible={visible}
      transparent
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The room for the home bar goes under the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + space.xxl }]}
      >
        <Tappable
          role={undefined}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, tall && styles.grow, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} style={styles.grow}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              colour="secondary"
              ground="fill"
              onPress={onClose}
            />
          </View>
          {tall ? (
            <View style={styles.grow}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollerRef}
              // On iOS a bounce would take over a drag in the content, such as placing a focal point.
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <ScrollerContext value={scrollerRef}>{children}</ScrollerContext>
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {visible && <Toasts inSheet />}
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: palette.separator,
    backgroundColor: palette.page,
  },
  grow: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingLeft: space.xl },
  content: { gap: space.xl, padding: space.lg, paddingTop: 0 },
  footer: {
    gap: space.sm,
    padding: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
  },
}));
