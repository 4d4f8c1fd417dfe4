import type { Person } from '@dos/core/api/common';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import { radius } from '@/theme/tokens';
import { Photo } from './Photo';
import { Text } from './Text';

interface Props {
  person: Pick<Person, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function Avatar({ person, size = 40 }: Props): ReactNode {
  const styles = useStyles();
  const [initial = ''] = person.displayName;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {person.avatarUrl ? (
        <Photo url={person.avatarUrl} size="thumb" style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          colour="blue"
          strong
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.blueTint,
  },
}));
