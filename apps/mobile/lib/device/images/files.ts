import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './types';

// Files go by key, never by URI: iOS moves the app's container when the app is updated.
const folder = (): Directory => new Directory(Paths.document, 'unsaved-photos');

export const photoFiles: PhotoFiles = {
  async keep(key, temporaryUri) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(new File(folder(), key));
  },
  async uriOf(key) {
    const file = new File(folder(), key);
    return file.exists ? file.uri : null;
  },
  async keys() {
    const files = folder().exists ? folder().list() : [];
    return files.map(({ name }) => name);
  },
  async remove(key) {
    const file = new File(folder(), key);
    if (file.exists) file.delete();
  },
};
