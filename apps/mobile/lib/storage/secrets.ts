import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** iOS keeps the keychain when the app is deleted. This row goes with the app, and vouches for it. */
function markOf(key: string): string {
  return `secret-written/${key}`;
}

export async function readSecret(key: string): Promise<string | null> {
  if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(key);
  await SecureStore.deleteItemAsync(key);
  return null;
}

export async function writeSecret(key: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await AsyncStorage.setItem(markOf(key), '1');
}

export async function eraseSecret(key: string): Promise<void> {
  await Promise.all([SecureStore.deleteItemAsync(key), AsyncStorage.removeItem(markOf(key))]);
}
