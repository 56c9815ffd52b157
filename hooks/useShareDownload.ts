import { useState } from 'react';
import type { SharedFile } from '../platform/fileSharer';
import { usePlatform } from '../store/hooks';
import { formatError } from '../utils/errorText';
import { showErrorToast } from '../utils/toasts';

export interface ShareDownload {
  share(file: Omit<SharedFile, 'content'>, download: () => Promise<ArrayBuffer>): Promise<void>;
  isPending: boolean;
}

/** Downloads a file from the server and opens the share sheet. A failure is shown as a toast. */
export function useShareDownload(): ShareDownload {
  const { fileSharer } = usePlatform();
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    async share(file, download) {
      setIsPending(true);
      try {
        await fileSharer.shareFile({ ...file, content: new Uint8Array(await download()) });
      } catch (error) {
        showErrorToast(formatError(error));
      } finally {
        setIsPending(false);
      }
    },
  };
}
