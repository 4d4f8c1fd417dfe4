import type { PhotoFiles } from './types';

const STORE = 'photos';

let database: Promise<IDBDatabase> | undefined;
const objectUrls = new Map<string, string>();

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('unsaved-photos', 1);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Settles when the transaction is on disk, which is when a full disk shows. */
async function transact<Result>(
  mode: IDBTransactionMode,
  act: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await (database ??= openDatabase())).transaction(STORE, mode);
  const request = act(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

export const photoFiles: PhotoFiles = {
  async keep(key, temporaryUri) {
    const blob = await (await fetch(temporaryUri)).blob();
    await transact('readwrite', (store) => store.put(blob, key));
    objectUrls.set(key, temporaryUri);
  },
  async uriOf(key) {
    if (!objectUrls.has(key)) {
      const blob = await transact<Blob | undefined>('readonly', (store) => store.get(key));
      if (blob) objectUrls.set(key, URL.createObjectURL(blob));
    }
    return objectUrls.get(key) ?? null;
  },
  async keys() {
    return (await transact('readonly', (store) => store.getAllKeys())).map(String);
  },
  async remove(key) {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
    await transact('readwrite', (store) => store.delete(key));
  },
};
