import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Inline } from '@/components/ui/Inline';
import { GROWTH, GrowthLimit } from '@/components/ui/text-growth';
import { space } from '@/theme/tokens';

interface Props {
  title?: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** Sets the stack header of the screen that renders it. */
export function HeaderOptions({ title, children }: Props): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title !== undefined && { title }),
      headerRight: children
        ? () => (
            <GrowthLimit value={GROWTH.confined}>
              <Inline style={edgeGap}>{children}</Inline>
            </GrowthLimit>
          )
        : undefined,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, children]);
  return null;
}

/** Native headers bring their own. */
const edgeGap = Platform.select({ web: { paddingRight: space.md } });
