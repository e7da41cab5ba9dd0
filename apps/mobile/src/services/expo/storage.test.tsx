import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';

import { credentials } from './credentials';
import { databases } from './databases';
import { files } from './files';
import { preferences } from './preferences';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: { getItemSync: jest.fn(), setItemSync: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

describe('files', () => {
  const remoteFile = {
    uri: 'https://sheave.example.com/photos/1',
    headers: {},
  };

  test('a downloaded file is listed in its directory', async () => {
    await files.downloadFile(remoteFile, 'media/downloads/1.jpg');

    expect(files.listFiles('media/downloads')).toEqual([
      'media/downloads/1.jpg',
    ]);
  });

  test('an interrupted download leaves no file at its path', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_uri, destination) => {
        destination.write('partial');
        throw new Error('connection reset');
      });

    await expect(
      files.downloadFile(remoteFile, 'media/interrupted/2.jpg'),
    ).rejects.toThrow('connection reset');

    expect(files.listFiles('media/interrupted')).toEqual([]);
  });

  test('moveFile creates the destination directory', async () => {
    const source = new File(Paths.cache, 'resized.jpg');
    source.write('photo');

    await files.moveFile(source.uri, 'media/user/job/photo.jpg');

    expect(await files.getFileBlob('media/user/job/photo.jpg').text()).toBe(
      'photo',
    );
  });

  test('writeBase64File stores the decoded bytes', async () => {
    await files.writeBase64File(btoa('ink'), 'media/signature.png');

    expect(await files.getFileBlob('media/signature.png').text()).toBe('ink');
  });

  test('a path still resolves after an update moves the document directory', async () => {
    await files.writeBase64File(btoa('photo'), 'queued/photo.jpg');
    const newDocumentDirectory = new Directory(Paths.cache, 'new-container');
    newDocumentDirectory.create();
    await new Directory(Paths.document, 'queued').move(newDocumentDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocumentDirectory);

    expect(await files.getFileBlob('queued/photo.jpg').text()).toBe('photo');
  });

  test('deleteDirectory removes the files inside it', async () => {
    await files.writeBase64File(btoa('photo'), 'closed-job/photo.jpg');

    files.deleteDirectory('closed-job');

    expect(files.findFileUri('closed-job/photo.jpg')).toBeNull();
  });

  test.each([
    ['cache', false],
    ['document', true],
  ])(
    'after deleteTemporaryFile, a file in the %s directory exists: %s',
    (directoryName, expectedExists) => {
      const file = new File(Paths[directoryName], 'original.jpg');
      file.write('photo');

      files.deleteTemporaryFile(file.uri);

      expect(file.exists).toBe(expectedExists);
    },
  );

  test.each(['deleteFile', 'deleteDirectory'])(
    '%s accepts a missing path',
    (functionName) => {
      expect(() => files[functionName]('missing')).not.toThrow();
    },
  );
});

test('the credential is stored for access after the first unlock', async () => {
  await credentials.writeCredential('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});

test('a database is opened with durable commits', async () => {
  const connection = { execAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);

  await databases.openDatabase('user.db');

  expect(connection.execAsync).toHaveBeenCalledWith(
    expect.stringContaining('synchronous = FULL'),
  );
});

test('a database is deleted by name', async () => {
  await databases.deleteDatabase('user.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('user.db');
});

test('a preference is written to the key-value store', () => {
  preferences.writePreference('theme', 'dark');

  expect(Storage.setItemSync).toHaveBeenCalledWith('theme', 'dark');
});
