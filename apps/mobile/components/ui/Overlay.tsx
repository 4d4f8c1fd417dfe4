import type { ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

/** In a browser, a modal ignores Escape and lets focus out until its animation has ended. */
const ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

/** Covers the whole screen, system bars included. */
export function Overlay(props: Omit<ModalProps, 'animationType'>): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType={ANIMATION} {...props} />
  );
}
