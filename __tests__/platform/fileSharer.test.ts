import Share from 'react-native-share';
import { nativeFileSharer } from '../../platform/fileSharer';
import { files } from '../../test/mockFileSystem';

jest.mock('expo-file-system', () => require('../../test/mockFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const invoice = {
  fileName: 'INV-0001.pdf',
  mimeType: 'application/pdf',
  content: Uint8Array.of(1),
};

/** Resolves to what the receiving app gets. */
async function shareFile(changes) {
  let received;
  Share.open.mockImplementation(async ({ url, type }) => {
    received = { url, type, content: files.get(url) };
    return { success: true, message: 'com.apple.UIKit.activity.Mail' };
  });
  await nativeFileSharer.shareFile({ ...invoice, ...changes });
  return received;
}

test('the receiving app gets the content, with its name and type', async () => {
  expect(await shareFile()).toEqual({
    url: 'file:///cache/INV-0001.pdf',
    type: 'application/pdf',
    content: invoice.content,
  });
});

test('a file that is shared again has its new content', async () => {
  await shareFile();

  const { content } = await shareFile({ content: Uint8Array.of(2) });

  expect(content).toEqual(Uint8Array.of(2));
});

test.each([
  ['Muñoz.pdf', 'Munoz.pdf'],
  ['../well#2.pdf', '.._well_2.pdf'],
])('the name %s is shared as %s', async (fileName, expectedName) => {
  const { url } = await shareFile({ fileName });

  expect(url).toBe(`file:///cache/${expectedName}`);
});

test('closing the share sheet is not an error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(nativeFileSharer.shareFile(invoice)).resolves.toBeUndefined();
});

test('a share sheet that cannot open rejects', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(nativeFileSharer.shareFile(invoice)).rejects.toThrow('not_available');
});
