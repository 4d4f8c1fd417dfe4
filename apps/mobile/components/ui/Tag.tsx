import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import { radius, space, type Colour } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { ground: 'fill', ink: 'text' },
  blue: { ground: 'blueTint', ink: 'blue' },
  green: { ground: 'greenTint', ink: 'green' },
  amber: { ground: 'amberTint', ink: 'amber' },
  red: { ground: 'redTint', ink: 'red' },
  overPhoto: { ground: 'scrim', ink: 'white' },
} satisfies Record<string, { ground: Colour; ink: Colour }>;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

/** A small label that cannot be tapped. For one that can, see `Chip`. */
export function Tag({ label, tone = 'neutral', icon }: Props): ReactNode {
  const palette = usePalette();
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[ground] }]}>
      {icon && <Icon name={icon} size={13} colour={ink} />}
      <Text variant="caption" colour={ink} strong style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
