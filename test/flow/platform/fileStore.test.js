import { File } from 'expo-file-system';
import * as fileStore from '../../../src/platform/fileStore';
import { startAppProcess } from '../support/fakes/appProcess';
import {
  failFileWrites,
  listCachedFiles,
  listStoredFiles,
  moveDocumentDirectory,
  readFileBytes,
  writeCachedFile,
} from '../support/fakes/fileSystem';
import { interceptRequests } from '../support/fakes/http';
import { API_URL } from '../support/fakes/tlsProxy';
import { respondWith, truncateResponse } from '../support/requestHandlers';

const FILE_NAME = 'cache.json';
const DOWNLOAD = { url: `${API_URL}/export.csv`, fileName: 'export.csv' };

beforeEach(startAppProcess);

/** Stops a write after the previous file was moved away and before the new one is in place. */
async function interruptWriteBetweenMoves(text) {
  const { moveSync } = File.prototype;
  const moveSpy = jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce(() => {
      throw new Error('Process killed');
    });
  await expect(fileStore.writeTextFile(FILE_NAME, text)).rejects.toThrow('Process killed');
  moveSpy.mockRestore();
}

describe('stored files', () => {
  test('reads null from a missing file', async () => {
    expect(await fileStore.readTextFile(FILE_NAME)).toBeNull();
  });

  test('replaces the text and leaves no other file', async () => {
    await fileStore.writeTextFile(FILE_NAME, 'first');

    await fileStore.writeTextFile(FILE_NAME, 'second');

    expect(await fileStore.readTextFile(FILE_NAME)).toBe('second');
    expect(listStoredFiles()).toEqual([FILE_NAME]);
  });

  test('keeps the previous text when the disk fills during a write', async () => {
    await fileStore.writeTextFile(FILE_NAME, 'first');
    failFileWrites();

    await expect(fileStore.writeTextFile(FILE_NAME, 'second')).rejects.toThrow('ENOSPC');

    expect(await fileStore.readTextFile(FILE_NAME)).toBe('first');
  });

  test('finds a file by name after the document directory moves', async () => {
    await fileStore.moveIntoStore(writeCachedFile('ImageManipulator', '.jpg', 'photo'), 'a.jpg');

    moveDocumentDirectory();

    const uploadPart = await fileStore.createUploadPart('a.jpg');
    expect(readFileBytes(uploadPart.uri).toString()).toBe('photo');
  });

  test('deletes a missing file without an error', async () => {
    await expect(fileStore.deleteFile(FILE_NAME)).resolves.toBeUndefined();
  });
});

describe('after a write was interrupted between its moves', () => {
  beforeEach(async () => {
    await fileStore.writeTextFile(FILE_NAME, 'first');
    await interruptWriteBetweenMoves('second');
  });

  test('reads the previous text', async () => {
    expect(await fileStore.readTextFile(FILE_NAME)).toBe('first');
  });

  test('lists the file once, under its own name', async () => {
    expect(await fileStore.listFileNames()).toEqual([FILE_NAME]);
  });

  test('deletes every copy of the file', async () => {
    await fileStore.deleteFile(FILE_NAME);

    expect(listStoredFiles()).toEqual([]);
  });

  test('completes the next write', async () => {
    await fileStore.writeTextFile(FILE_NAME, 'third');

    expect(await fileStore.readTextFile(FILE_NAME)).toBe('third');
  });
});

describe('temporary files', () => {
  test('downloads the response body to the returned URI', async () => {
    interceptRequests('*', respondWith(200, [1, 2]));

    const uri = await fileStore.downloadTemporaryFile(DOWNLOAD);

    expect(readFileBytes(uri).toString()).toBe('[1,2]');
  });

  test('reports the received byte count of a download', async () => {
    interceptRequests('*', respondWith(200, [1, 2]));
    const onProgress = jest.fn();

    await fileStore.downloadTemporaryFile({ ...DOWNLOAD, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(5);
  });

  test('leaves no partial file when the connection is lost during a download', async () => {
    interceptRequests('*', () => truncateResponse(respondWith(200, [1, 2])));

    await expect(fileStore.downloadTemporaryFile(DOWNLOAD)).rejects.toThrow('end of stream');

    expect(listCachedFiles()).toEqual([]);
  });

  test("clears the app's, the pickers' and the manipulator's files", async () => {
    await fileStore.writeTemporaryFile('sample.csv', 'text');
    writeCachedFile('ImagePicker', '.jpg', 'photo');
    writeCachedFile('ImageManipulator', '.jpg', 'photo');
    writeCachedFile('DocumentPicker', '.csv', 'text');

    await fileStore.clearTemporaryFiles();

    expect(listCachedFiles()).toEqual([]);
  });
});
