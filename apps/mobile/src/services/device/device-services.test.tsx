import { describe, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { getScheduledRequests, notificationDevice } from '../../../test/native/expo-notifications';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from '../../../test/native/expo-secure-store';
import { deviceServices } from './device-services';

const { files, reminders, secrets } = deviceServices;

// These tests use the in-memory file system that expo-file-system ships as its Jest mock.
describe('files', () => {
  async function writeWithFullDisk(path, content) {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await expect(files.write(path, content)).rejects.toThrow('No space');
  }

  function createRecording(name) {
    const file = new File(Paths.cache, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio', name);
    file.create({ intermediates: true });
    return file;
  }

  test('returns null or an empty list for a missing path', async () => {
    expect(await files.readText('missing/a.json')).toBeNull();
    expect(await files.uriOf('missing/a.json')).toBeNull();
    expect(await files.namesIn('missing')).toEqual([]);
  });

  test('ignores the removal of a missing path', async () => {
    await expect(files.remove('missing/a.json')).resolves.toBeUndefined();
    await expect(files.removeDirectory('missing')).resolves.toBeUndefined();
  });

  test('writes bytes to a new subdirectory of the document directory', async () => {
    const uri = await files.write('bytes/audio/clip.mp3', new Uint8Array([1, 2, 3]));
    expect(uri).toBe(`${Paths.document.uri}bytes/audio/clip.mp3`);
    expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  });

  test('returns the URI of an existing file', async () => {
    const uri = await files.write('uri/a.json', '{}');
    expect(await files.uriOf('uri/a.json')).toBe(uri);
  });

  test('overwrites an existing file', async () => {
    await files.write('overwrite/a.json', 'Ödem');
    await files.write('overwrite/a.json', 'Übergabe');
    expect(await files.readText('overwrite/a.json')).toBe('Übergabe');
  });

  test('keeps the previous content when a write fails', async () => {
    await files.write('failure/a.json', 'Ödem');
    await writeWithFullDisk('failure/a.json', 'Übergabe');
    expect(await files.readText('failure/a.json')).toBe('Ödem');
  });

  test('leaves no temporary file after a successful or a failed write', async () => {
    await files.write('temporary/a.json', '{}');
    await writeWithFullDisk('temporary/b.json', '{}');
    expect(await files.namesIn('temporary')).toEqual(['a.json']);
  });

  test('removes only the given directory', async () => {
    await files.write('accounts/a/audio/clip.mp3', 'audio');
    await files.write('accounts/ab/audio/clip.mp3', 'audio');
    await files.removeDirectory('accounts/a');
    expect(await files.namesIn('accounts')).toEqual(['ab']);
  });

  test('removes only the given recording', () => {
    const recordings = ['1.m4a', '2.m4a'].map(createRecording);
    files.removeRecording(recordings[0].uri);
    expect(recordings.map((recording) => recording.exists)).toEqual([false, true]);
  });

  test('removes all recordings', () => {
    const recordings = ['3.m4a', '4.m4a'].map(createRecording);
    files.removeAllRecordings();
    expect(recordings.map((recording) => recording.exists)).toEqual([false, false]);
  });
});

describe('reminders', () => {
  const MESSAGE = { title: 'Titel', body: 'Text' };

  test('are not allowed before the permission request', async () => {
    expect(await reminders.isAllowed()).toBe(false);
  });

  test.each([true, false])('report the permission result %s', async (isGranted) => {
    notificationDevice.grantsOnRequest = isGranted;
    expect(await reminders.askPermission()).toBe(isGranted);
    expect(await reminders.isAllowed()).toBe(isGranted);
  });

  test('schedule a daily notification with sound', async () => {
    await reminders.schedule({ time: '08:05', ...MESSAGE });
    expect(getScheduledRequests()).toEqual([
      {
        content: { ...MESSAGE, sound: true },
        trigger: { type: 'daily', channelId: 'reminders', hour: 8, minute: 5 },
      },
    ]);
  });

  test('replace the previously scheduled notification', async () => {
    await reminders.schedule({ time: '19:00', ...MESSAGE });
    await reminders.schedule({ time: '08:05', ...MESSAGE });
    expect(getScheduledRequests()).toMatchObject([{ trigger: { hour: 8, minute: 5 } }]);
  });

  test('cancel the scheduled notification', async () => {
    await reminders.schedule({ time: '19:00', ...MESSAGE });
    await reminders.cancel();
    expect(getScheduledRequests()).toEqual([]);
  });
});

describe('secrets', () => {
  test('return a stored value until it is removed', async () => {
    await secrets.setItem('token', 'secret');
    expect(await secrets.getItem('token')).toBe('secret');
    await secrets.removeItem('token');
    expect(await secrets.getItem('token')).toBeNull();
  });

  test('restrict a keychain item to this device', async () => {
    await secrets.setItem('token', 'secret');
    expect(keychain.get('token').keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  });
});

test('shareJsonFile declares the JSON type for both platforms', async () => {
  await deviceServices.shareJsonFile('file:///export.json');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///export.json',
    expect.objectContaining({ mimeType: 'application/json', UTI: 'public.json' }),
  );
});

test("openSystemSettings opens the app's page in the system settings", async () => {
  await deviceServices.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
