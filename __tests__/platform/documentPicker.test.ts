import { nativeDocumentPicker } from '../../platform/documentPicker';
import { File } from '../../test/mockFileSystem';

jest.mock('expo-file-system', () => require('../../test/mockFileSystem'));

function pickDocument(uri) {
  const result = new File(uri);
  result.write('name,phone');
  File.pickFileAsync.mockResolvedValue({ result, canceled: false });
  return nativeDocumentPicker.pickDocument();
}

test("a picked file has its size and a descriptor for React Native's FormData", async () => {
  const uri = 'file:///inbox/wells.csv';

  expect(await pickDocument(uri)).toEqual({
    name: 'wells.csv',
    sizeBytes: 10,
    uploadPart: { uri, name: 'upload', type: 'application/octet-stream' },
  });
});

test.each([
  ['primary%3Awells.csv', 'wells.csv'],
  ['primary%3ADownload%2Fwells.csv', 'wells.csv'],
  ['msf%3A1042', 'import.csv'],
])('the Android document ID %s is named %s', async (documentId, expectedName) => {
  const { name } = await pickDocument(`content://provider/document/${documentId}`);

  expect(name).toBe(expectedName);
});

test('a cancelled picker resolves to null', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});
