import type { Person } from '@dos/core/api/common';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { PersonLink } from '@/components/friends/PersonLink';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/theme/tokens';

/** A native header does not limit its title to the room between Back and the menu. */
const SIDE_ROOM = 2 * (size.touch + space.xxl);

interface Props {
  person: Person;
}

/** Makes the header's title the person, whose page it opens. */
export function PersonTitle({ person }: Props): ReactNode {
  const navigation = useNavigation();
  const maxWidth = Math.min(useWindowDimensions().width, size.column) - SIDE_ROOM;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <View role="heading" aria-level={1} style={{ maxWidth }}>
          <PersonLink person={person} style={styles.title}>
            <Avatar person={person} size={30} />
            <Text strong numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
              {person.displayName}
            </Text>
          </PersonLink>
        </View>
      ),
    });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [navigation, person, maxWidth]);
  return null;
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
