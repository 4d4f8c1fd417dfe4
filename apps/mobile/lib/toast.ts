import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { failureMessage } from './api/failures';

export interface ToastOptions {
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** Nobody has read a toast that is younger than this. */
const UNREAD_MS = 500;

let latest: { params: ToastShowParams; at: number } | undefined;

export function showToast(message: string, options: ToastOptions = {}): void {
  const params = { type: 'message', text1: message, props: options, visibilityTime: 5000 };
  latest = { params, at: Date.now() };
  Toast.show(params);
}

/** Brings back a toast that left with a closing sheet. */
export function repeatUnreadToast(): void {
  if (latest && Date.now() - latest.at < UNREAD_MS) Toast.show(latest.params);
}

export function showFailure(error: unknown): void {
  showToast(failureMessage(error), { tone: 'error' });
}
