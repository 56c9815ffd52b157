import type { FileSharer } from '../../platform/fileSharer';

/** A browser has no share sheet, so the file is downloaded. */
export const browserFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
