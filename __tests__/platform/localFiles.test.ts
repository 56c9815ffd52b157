import { nativeLocalFiles } from '../../platform/localFiles';
import { directories, files } from '../../test/mockFileSystem';

jest.mock('expo-file-system', () => require('../../test/mockFileSystem'));

async function importPhoto(fileId) {
  files.set('file:///cache/picked.jpg', fileId);
  await nativeLocalFiles.importFile(fileId, 'file:///cache/picked.jpg');
}

beforeEach(() => {
  files.clear();
  directories.clear();
});

test('imported photos move to the directory that is excluded from backups', async () => {
  await importPhoto('first');
  await importPhoto('second');

  expect([...files.keys()]).toEqual([
    'file:///documents/images/first.jpg',
    'file:///documents/images/second.jpg',
  ]);
});

test('importing a temporary file that the system has deleted rejects', async () => {
  const importing = nativeLocalFiles.importFile('first', 'file:///cache/picked.jpg');

  await expect(importing).rejects.toThrow('does not exist');
});

test("the upload part is a descriptor for React Native's FormData", async () => {
  await importPhoto('first');

  expect(nativeLocalFiles.getUploadPart('first')).toEqual({
    uri: nativeLocalFiles.getUri('first'),
    name: 'first.jpg',
    type: 'image/jpeg',
  });
});

test('a deleted file has no upload part', async () => {
  await importPhoto('first');

  nativeLocalFiles.deleteFile('first');

  expect(nativeLocalFiles.getUploadPart('first')).toBeNull();
});

test('deleting a missing file is harmless', () => {
  expect(() => nativeLocalFiles.deleteFile('first')).not.toThrow();
});
