import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/theme/tokens';

interface Props {
  title: string;
  /** A plain button or two, at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title above a `Page` or a `PagedList`. */
export function TabPage({ title, action, children }: Props): ReactNode {
  const paddingTop = useSafeAreaInsets().top + space.md;
  return (
    <View style={[styles.page, { paddingTop }]}>
      <View style={styles.header}>
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
  title: { flexGrow: 1, paddingLeft: space.xs },
});
