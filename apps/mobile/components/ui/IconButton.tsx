import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import { radius, size, type Colour } from '@/theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  colour?: Colour;
  /** A disc behind the icon. Over a photo, use `scrim` with a `white` icon. */
  ground?: Colour;
  disabled?: boolean;
  /** Shows a spinner in place of the icon. */
  busy?: boolean;
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'blue',
  ground,
  disabled,
  busy,
  repeatable,
  style,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={[styles.target, disabled && !busy && styles.disabled, style]}
    >
      <View style={[styles.disc, ground && { backgroundColor: palette[ground] }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[colour]} />
        ) : (
          <Icon name={icon} size={ground ? 20 : 24} colour={colour} />
        )}
      </View>
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...centred, width: size.touch, height: size.touch, borderRadius: radius.full },
  disc: { ...centred, width: 36, height: 36, borderRadius: radius.full },
  disabled: { opacity: 0.45 },
});
