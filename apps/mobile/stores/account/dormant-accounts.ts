import type { Account } from '@dos/core/api/account/profile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readShelf } from '@/lib/storage/account-rows';

// Accounts whose work waits on this phone after a 401, each with the number that it had.

const PREFIX = 'dormant-account/';

export function noteDormant({ id, phone }: Account): Promise<void> {
  return AsyncStorage.setItem(PREFIX + id, phone);
}

export function clearDormant(userId: string): Promise<void> {
  return AsyncStorage.removeItem(PREFIX + userId);
}

/** A number gets a new account only after its last one was deleted. */
export async function accountsReplacedBy({ id, phone }: Account): Promise<string[]> {
  return [...(await readShelf(PREFIX))]
    .filter(([key, itsPhone]) => itsPhone === phone && key !== PREFIX + id)
    .map(([key]) => key.slice(PREFIX.length));
}
