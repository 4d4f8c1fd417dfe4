import { parsePhotoUrl, photoUrlAtSize, type PhotoSize } from '@dos/core/photos';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { serverUrl } from '@/lib/api/server-url';
import { cropPosition } from '@/lib/device/images/geometry';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'priority' | 'onLoad'> {
  /** A photo on the server, or a file on this device. */
  url: string;
  size: PhotoSize;
  /** Leave out where the text beside the photo already says what it shows. */
  label?: string;
  /** The point that a crop keeps in view, as fractions from the top left. */
  focus?: { x: number; y: number };
}

export function Photo({
  url,
  size,
  label = '',
  focus,
  contentFit = 'cover',
  ...rest
}: Props): ReactNode {
  const stored = parsePhotoUrl(url);
  const thumbhash = stored?.thumbhash.replace(/-/g, '+').replace(/_/g, '/');
  return (
    <Image
      source={{
        uri: stored ? serverUrl(photoUrlAtSize(url, size)) : url,
        // A signed link changes, but its photo does not. Others go by URL, as prefetching does.
        cacheKey: stored && url.includes('?') ? `${stored.id}-${size}` : undefined,
      }}
      placeholder={
        thumbhash && { thumbhash: thumbhash.padEnd(Math.ceil(thumbhash.length / 4) * 4, '=') }
      }
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      contentPosition={focus && cropPosition(focus)}
      recyclingKey={stored?.id ?? url}
      cachePolicy="memory-disk"
      accessible={label !== ''}
      accessibilityLabel={label}
      {...rest}
    />
  );
}
