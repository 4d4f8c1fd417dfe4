import AsyncStorage from '@react-native-async-storage/async-storage';

/** `cache` can be fetched again. `store` is the user's own work: drafts, settings, queued edits. */
type Shelf = 'cache' | 'store';

/** Everything on the phone sits under the account that it belongs to. */
export function shelfPrefix(userId: string, shelf: Shelf): string {
  return `account/${userId}/${shelf}/`;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readShelf(prefix: string): Promise<Map<string, string>> {
  const keys = await keysUnder(prefix);
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(rows.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
}

export async function eraseShelf(prefix: string): Promise<void> {
  const keys = await keysUnder(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
