import Toast from 'react-native-toast-message';
import { failureMessage } from './api/failures';

export interface ToastOptions {
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({ type: 'message', text1: message, props: options, visibilityTime: 5000 });
}

export function showFailure(error: unknown): void {
  showToast(failureMessage(error), { tone: 'error' });
}
