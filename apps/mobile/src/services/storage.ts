/** AsyncStorage for progress, and the secure store for tokens. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The app's own files. Paths are relative, because iOS moves the folder between builds. */
export interface Files {
  /** `null` if there is no such file. */
  readText(path: string): Promise<string | null>;
  /** Leaves either all of the new content or all of the old. Resolves with the file's address. */
  write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<string>;
  /** An address that the audio player accepts, or `null` if there is no such file. */
  uriOf(path: string): Promise<string | null>;
  namesIn(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeDirectory(folder: string): Promise<void>;
  /** Takes the address that the recorder gave. */
  removeRecording(uri: string): void;
  removeAllRecordings(): void;
}
