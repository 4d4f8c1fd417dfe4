import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="label" colour="secondary" style={styles.inset}>
          {title}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="footnote" colour="secondary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.xs },
});
