import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { paletteStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibleName?: string;
}

/** A pill that is drawn 36 high inside a target of 44, so rows of them need no vertical gap. */
export function Chip({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  trailingIcon,
  accessibleName,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'white' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} colour={ink} />}
        <Text variant="detail" colour={ink} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} colour={ink} />}
      </View>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.full,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: size.touch,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: palette.fill,
  },
  selected: { backgroundColor: palette.solidBlue },
  label: { flexShrink: 1 },
}));
