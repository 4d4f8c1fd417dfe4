import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-toast-message';
import type { ToastOptions } from '@/lib/toast';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props extends ToastOptions {
  message: string;
}

export function ToastMessage({ message, tone = 'info', action }: Props): ReactNode {
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={styles.toast}>
      {tone === 'error' ? (
        <Icon name="alert-circle" size={22} colour="red" />
      ) : (
        <Icon name="information-circle" size={22} colour="blue" />
      )}
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="plain"
          compact
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    minHeight: size.field,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
}));
