export type PhotoSource = 'library' | 'camera';

/** A file as the picker hands it over: unchecked, full size and with all its metadata. */
export interface PickedPhoto {
  name: string;
  uri: string;
  byteSize: number;
  /** Zero when the device cannot tell. */
  width: number;
  height: number;
  readBytes: () => Promise<Uint8Array>;
  /** Frees the picker's temporary copy. */
  release: () => void;
}

export type PhotoFormat = 'jpeg' | 'png' | 'webp' | 'gif' | 'heic' | 'avif';

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Resized photos that the app keeps until they are saved. The system never evicts them. */
export interface PhotoFiles {
  /** Moves a temporary file in. */
  keep: (key: string, temporaryUri: string) => Promise<void>;
  /** Null if there is no such file. */
  uriOf: (key: string) => Promise<string | null>;
  keys: () => Promise<string[]>;
  remove: (key: string) => Promise<void>;
}
