import type { ReactNode } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Smaller and tighter, for labels that would not fit on one line. */
  dense?: boolean;
}

/** One choice among a few short ones. */
export function Segments<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  dense,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View
            style={[styles.segment, dense && styles.dense, option.value === value && styles.chosen]}
          >
            <Text variant={dense ? 'footnote' : 'detail'} strong={option.value === value} centred>
              {option.label}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: palette.fill,
  },
  target: { flexGrow: 1, minHeight: size.touch, padding: 3, borderRadius: radius.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.field - 3,
  },
  dense: { paddingHorizontal: 0 },
  chosen: { backgroundColor: palette.chosen, boxShadow: shadow.card },
}));
