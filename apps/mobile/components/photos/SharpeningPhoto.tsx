import type { CoverFocus } from '@dos/core/api/dogs';
import type { ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/ui/Photo';

interface Props extends Pick<ImageProps, 'onLoad'> {
  url: string;
  contentFit?: 'cover' | 'contain';
  focus?: CoverFocus;
}

/** Fills its parent. The card size, which a list has usually cached, shows until the full one comes. */
export function SharpeningPhoto(props: Props): ReactNode {
  const [isSharp, setIsSharp] = useState(false);
  return (
    <>
      <Photo
        {...props}
        size="full"
        onLoad={(event) => {
          setIsSharp(true);
          props.onLoad?.(event);
        }}
        style={StyleSheet.absoluteFill}
      />
      {!isSharp && <Photo {...props} size="card" priority="high" style={StyleSheet.absoluteFill} />}
    </>
  );
}
