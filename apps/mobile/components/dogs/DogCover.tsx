import type { CoverFocus } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { DogPlaceholder } from './DogPlaceholder';

interface Props {
  dog: { id: string; photoUrls: string[]; coverFocus?: CoverFocus };
  size: 'thumb' | 'card';
}

/** Fills its parent with the dog's first photo, or with a drawing if it has none. */
export function DogCover({ dog, size }: Props): ReactNode {
  const [cover] = dog.photoUrls;
  return cover ? (
    <Photo url={cover} size={size} focus={dog.coverFocus} style={StyleSheet.absoluteFill} />
  ) : (
    <DogPlaceholder dogId={dog.id} frame={size === 'card' ? 'bust' : 'head'} />
  );
}
