import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import { radius, size, space, type Colour } from '@/theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  filled: { ground: 'solidBlue', ink: 'white' },
  tinted: { ground: 'blueTint', ink: 'blue' },
  neutral: { ground: 'fill', ink: 'text' },
  danger: { ground: 'solidRed', ink: 'white' },
  plain: { ground: null, ink: 'blue' },
  plainDanger: { ground: null, ink: 'red' },
} satisfies Record<string, { ground: Colour | null; ink: Colour }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 high with smaller text, for cards and rows. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone is ambiguous, as in a list. Start it with the label. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  compact,
  busy,
  disabled,
  accessibleName,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={accessibleName ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        ground ? { backgroundColor: palette[ground] } : styles.bare,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} colour={ink} />
      )}
      <Text variant={compact ? 'detail' : 'body'} colour={ink} strong centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg, borderRadius: radius.field },
  bare: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
