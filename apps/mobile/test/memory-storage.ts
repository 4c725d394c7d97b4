import type { Files, KeyValueStore } from '../src/services/storage';

export function memoryStore(): KeyValueStore & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

export function memoryFiles(): Files & { entries: Map<string, string | Uint8Array> } {
  const entries = new Map<string, string | Uint8Array>();
  const uriOf = (path: string) => `file:///${path}`;
  const pathsIn = (folder: string) => [...entries.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    entries,
    async readText(path) {
      const content = entries.get(path) ?? null;
      return content === null || typeof content === 'string' ? content : new TextDecoder().decode(content);
    },
    async write(path, content) {
      entries.set(path, content);
      return uriOf(path);
    },
    uriOf: async (path) => (entries.has(path) ? uriOf(path) : null),
    namesIn: async (folder) => pathsIn(folder).map((path) => path.slice(folder.length + 1)),
    remove: async (path) => void entries.delete(path),
    removeDirectory: async (folder) => pathsIn(folder).forEach((path) => entries.delete(path)),
    removeRecording: () => undefined,
    removeAllRecordings: () => undefined,
  };
}
