import type { SharedFile } from '../../platform/fileSharer';

export function describePdfFile(baseName: string): Omit<SharedFile, 'content'> {
  return { fileName: `${baseName.trim()}.pdf`, mimeType: 'application/pdf' };
}
