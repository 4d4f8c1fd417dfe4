import { CENTRE } from '@dos/core/photos';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { cropPosition } from '@/lib/device/images/geometry';
import type { TilePictureProps } from './tile-grid';

/**
 * A picked file is at the camera's full size. The page stops while a browser decodes it, unless the
 * image is marked `async`, which expo-image cannot do.
 */
export function TilePicture({ url, focus = CENTRE }: TilePictureProps): ReactNode {
  if (!url.startsWith('blob:')) {
    return <Photo url={url} focus={focus} size="card" style={StyleSheet.absoluteFill} />;
  }
  const { left, top } = cropPosition(focus);
  return (
    <img
      src={url}
      alt=""
      decoding="async"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        objectPosition: `${left} ${top}`,
      }}
    />
  );
}
