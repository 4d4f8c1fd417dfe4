import type { CoverFocus } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { radius } from '@/theme/tokens';
import { DogPlaceholder } from './DogPlaceholder';

interface Props {
  dog: { id: string; photoUrls: string[]; coverFocus?: CoverFocus };
  size?: number;
}

export function DogAvatar({ dog, size = 56 }: Props): ReactNode {
  const [cover] = dog.photoUrls;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {cover ? (
        <Photo url={cover} size="thumb" focus={dog.coverFocus} style={StyleSheet.absoluteFill} />
      ) : (
        <DogPlaceholder dogId={dog.id} frame="head" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { overflow: 'hidden', borderRadius: radius.full } });
