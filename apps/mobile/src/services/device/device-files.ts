import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '../storage';

// Cache subdirectories in which expo-audio stores recordings, on Android and on iOS.
const RECORDING_DIRECTORIES = ['Audio', 'ExpoAudio'];

const getFile = (path: string): File => new File(Paths.document, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, path);

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  async write(path, content) {
    const file = getFile(path);
    const temporaryFile = getFile(`${path}.part`);
    try {
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(content);
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
    temporaryFile.moveSync(file, { overwrite: true });
    return file.uri;
  },
  async uriOf(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async namesIn(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => deleteIfExists(getFile(path)),
  removeDirectory: async (path) => deleteIfExists(getDirectory(path)),
  removeRecording: (uri) => deleteIfExists(new File(uri)),
  removeAllRecordings() {
    for (const name of RECORDING_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
