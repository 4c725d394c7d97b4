import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { memoryFiles, memoryStore } from '../../../test/memory-storage';
import { createAccountData } from './account-data';

test('erase() also removes the file of a write in progress', async () => {
  const files = memoryFiles();
  const writeLater = (path, content) => setImmediate().then(() => files.write(path, content));
  const data = createAccountData('ana', { storage: memoryStore(), files: { ...files, write: writeLater } });
  await Promise.all([data.writeFile('catalog.json', {}), data.erase()]);
  expect([...files.entries.keys()]).toEqual([]);
});

test.each([
  ['writeEntry', (data) => data.writeEntry('journal', {})],
  ['writeFile', (data) => data.writeFile('catalog.json', {})],
  ['files.write', (data) => data.files.write(data.pathOf('audio/clip.mp3'), 'audio')],
])('%s rejects after erase()', async (_method, writeData) => {
  const data = createAccountData('ana', { storage: memoryStore(), files: memoryFiles() });
  await data.erase();
  await expect(writeData(data)).rejects.toThrow('Cannot write to accounts/ana after erase()');
});
