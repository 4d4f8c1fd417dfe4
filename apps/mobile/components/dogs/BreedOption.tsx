import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { paletteStyles } from '@/theme/styles';
import { size, space } from '@/theme/tokens';

interface Props {
  label: string;
  role: 'checkbox' | 'radio';
  isChosen: boolean;
  onPress: () => void;
}

export function BreedOption({ label, role, isChosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => onPress()}
      style={styles.option}
    >
      <Text strong={isChosen} style={styles.label}>
        {label}
      </Text>
      {isChosen && <Icon name="checkmark-circle" size={24} colour="blue" />}
      {!isChosen && role === 'checkbox' && (
        <Icon name="ellipse-outline" size={24} colour="secondary" />
      )}
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  label: { flex: 1 },
}));
