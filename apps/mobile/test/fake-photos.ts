import { randomUUID } from 'node:crypto';
import { photoUrl } from '@dos/core/photos';
import { Image } from 'expo-image';

// The camera roll, the disk and the image decoder of a phone. To use them in a test file:
//   jest.mock('expo-file-system', () => require('@/test/fake-photos').fileSystem);
// and likewise `imagePicker` and `imageManipulator`.

const JPEG = [0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9];

export const device = {
  /** By URI: `{ bytes, width, height, shows }`, where `shows` names the picture. */
  disk: new Map(),
  /** What the picker hands over next. */
  picked: [],
  /** Whether the user grants a permission when asked. */
  isAllowed: true,
  /** Android closes the app behind the next picker, and keeps its result in `pending`. */
  isShortOfMemory: false,
  pending: null,
  /** Each `{ file, url, options, savedUrl }`. */
  uploads: [],
  /** Replace it to delay or fail uploads. */
  beforeUploadReply: async (_upload) => {},
};

beforeEach(() => {
  jest.spyOn(Image, 'loadAsync').mockImplementation(loadSampled);
  device.disk.clear();
  Object.assign(device, {
    picked: [],
    uploads: [],
    isAllowed: true,
    isShortOfMemory: false,
    pending: null,
    beforeUploadReply: async () => {},
  });
});

export function willPick(...files) {
  device.picked = files.map((file) => {
    const { shows, bytes = JPEG, width = 4032, height = 3024, ...rest } = file;
    const uri = `file:///cache/picker/${shows}`;
    device.disk.set(uri, { shows, bytes, width, height, hasMetadata: true, ...rest });
    return { uri, width, height, fileName: shows };
  });
}

/** Which picture was uploaded to each of these URLs. */
export function picturesAt(urls) {
  return urls.map((url) => device.uploads.find(({ savedUrl }) => savedUrl === url)?.file.shows);
}

export function documentFiles() {
  return [...device.disk.keys()].filter((uri) => uri.startsWith('file:///documents'));
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return device.disk.has(this.uri);
  }
  get size() {
    return device.disk.get(this.uri).bytes.length;
  }
  async bytes() {
    return Uint8Array.from(device.disk.get(this.uri).bytes);
  }
  delete() {
    if (!device.disk.delete(this.uri)) throw new Error('No such file.');
  }
  async move(destination) {
    device.disk.set(destination.uri, device.disk.get(this.uri));
    this.delete();
  }
  async upload(url, options) {
    const savedUrl = photoUrl({ id: randomUUID(), thumbhash: 'AAAA' });
    const upload = { file: device.disk.get(this.uri), url, options, savedUrl };
    device.uploads.push(upload);
    await device.beforeUploadReply(upload);
    return { status: 200, body: JSON.stringify({ url: savedUrl }), headers: {} };
  }
}

class Directory extends Entry {
  exists = true;
  create() {}
  delete() {
    for (const file of this.list()) file.delete();
  }
  list() {
    return [...device.disk.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
};

const askPermission = async () => ({ granted: device.isAllowed });

async function launch() {
  if (device.picked.length === 0) return { canceled: true, assets: null };
  const result = { canceled: false, assets: device.picked };
  if (!device.isShortOfMemory) return result;
  device.pending = result;
  return new Promise(() => {});
}

async function getPendingResultAsync() {
  const { pending } = device;
  device.pending = null;
  return pending;
}

export const imagePicker = {
  requestCameraPermissionsAsync: askPermission,
  requestMediaLibraryPermissionsAsync: askPermission,
  getPendingResultAsync,
  launchCameraAsync: jest.fn(launch),
  launchImageLibraryAsync: jest.fn(launch),
};

const MOST_PIXELS_IN_MEMORY = 60e6;

async function loadSampled({ uri }, { maxWidth, maxHeight }) {
  const file = device.disk.get(uri);
  if (file.isUndecodable) throw new Error('Failed to load an image');
  const scale = Math.min(1, maxWidth / file.width, maxHeight / file.height);
  const [width, height] = [file.width, file.height].map((side) => Math.round(side * scale));
  return { ...file, width, height, release() {} };
}

function manipulate(source) {
  const { shows, width, height, isSideways, isUndecodable } = device.disk.get(source) ?? source;
  let size = isSideways ? { width: height, height: width } : { width, height };
  const context = {
    release() {},
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      if (isUndecodable) throw new Error('Could not decode the image.');
      if (width * height > MOST_PIXELS_IN_MEMORY) throw new Error('Out of memory.');
      const rendered = size;
      async function saveAsync({ format }) {
        const savedUri = `file:///cache/manipulator/${randomUUID()}`;
        device.disk.set(savedUri, { shows, format, ...rendered });
        return { uri: savedUri, ...rendered };
      }
      return { ...rendered, saveAsync, release() {} };
    },
  };
  return context;
}

export const imageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};
