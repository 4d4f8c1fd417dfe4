import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/tokens';
import { DogCover } from './DogCover';

interface Props {
  dog: ComponentProps<typeof DogCover>['dog'];
  size?: number;
}

export function DogAvatar({ dog, size = 56 }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <DogCover dog={dog} size="thumb" />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { overflow: 'hidden', borderRadius: radius.full } });
