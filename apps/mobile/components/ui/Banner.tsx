import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  tone?: 'blue' | 'amber' | 'red';
  action?: { label: string; onPress: () => void };
}

/** A line of news above content that stays usable. */
export function Banner({ icon, message, tone = 'blue', action }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View role="status" style={[styles.banner, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={icon} size={18} colour={tone} />
      <Text variant="footnote" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="plain" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
