import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/theme/icons';
import { size, space } from '@/theme/tokens';

interface Props {
  /** The current choice. */
  label: string;
  accessibleName?: string;
  /** In place of the chevron. Null for neither. */
  icon?: IconName | null;
  onPress: () => void;
}

/** Shows a choice in a few blue words, and opens the other options. */
export function MenuButton({ label, accessibleName = label, icon, onPress }: Props): ReactNode {
  return (
    <Tappable aria-label={accessibleName} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={16} colour="blue" />}
      <Text variant="detail" colour="blue" strong numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {icon === undefined && <Icon name="chevron-down" size={14} colour="blue" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
  },
  label: { flexShrink: 1 },
});
