import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import type { TilePictureProps } from './tile-grid';

export function TilePicture(props: TilePictureProps): ReactNode {
  return <Photo {...props} size="card" style={StyleSheet.absoluteFill} />;
}
