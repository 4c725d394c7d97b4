import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '../storage';

// Where expo-audio records on Android and on iOS.
const RECORDING_FOLDERS = ['Audio', 'ExpoAudio'];

const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: Files = {
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },
  async write(path, content) {
    const draft = fileAt(`${path}.part`);
    draft.create({ intermediates: true, overwrite: true });
    draft.write(content);
    const file = fileAt(path);
    draft.moveSync(file, { overwrite: true });
    return file.uri;
  },
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
  async namesIn(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => removeIfThere(fileAt(path)),
  removeFolder: async (path) => removeIfThere(folderAt(path)),
  removeRecording: (uri) => removeIfThere(new File(uri)),
  removeAllRecordings() {
    for (const name of RECORDING_FOLDERS) removeIfThere(new Directory(Paths.cache, name));
  },
};
