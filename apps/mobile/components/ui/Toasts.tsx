import { useEffect, useId, useRef, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { repeatUnreadToast, type ToastOptions } from '@/lib/toast';
import { size, space } from '@/theme/tokens';
import { ToastMessage } from './ToastMessage';

const config: ToastConfig = {
  message: ({ text1 = '', props, isVisible }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

/** The open sheets that draw toasts, from back to front. */
const useSheets = create<string[]>(() => []);

/**
 * Where `showToast` draws. A native modal covers the app's, so each sheet needs its own. Only the
 * front one is mounted, because the library draws on whichever rendered last.
 */
export function Toasts({ inSheet = false }: { inSheet?: boolean }): ReactNode {
  const id = useId();
  const isInFront = useSheets((sheets) => sheets.at(-1) === (inSheet ? id : undefined));
  const hasBeenInFront = useRef(false);
  // Below the header, so that it never covers Back or Save.
  const topOffset = useSafeAreaInsets().top + size.touch + space.xxl;

  useEffect(() => {
    if (!inSheet) return undefined;
    useSheets.setState((sheets) => [...sheets, id], true);
    return () => useSheets.setState((sheets) => sheets.filter((other) => other !== id), true);
  }, [id, inSheet]);

  useEffect(() => {
    if (!isInFront) return;
    if (hasBeenInFront.current) repeatUnreadToast();
    hasBeenInFront.current = true;
  }, [isInFront]);

  return isInFront && <Toast config={config} type="message" topOffset={topOffset} />;
}
