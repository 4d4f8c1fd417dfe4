import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastOptions } from '@/lib/toast';
import { size, space } from '@/theme/tokens';
import { ToastMessage } from './ToastMessage';

const config: ToastConfig = {
  message: ({ text1 = '', props, isVisible }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

/** Where `showToast` draws. A native modal covers the app's, so each modal needs its own. */
export function Toasts(): ReactNode {
  // Below the header, so that it never covers Back or Save.
  const topOffset = useSafeAreaInsets().top + size.touch + space.xxl;
  return <Toast config={config} type="message" topOffset={topOffset} />;
}
