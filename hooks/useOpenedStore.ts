import { useCallback, useEffect, useState } from 'react';
import type { AppPlatform } from '../platform/appPlatform';
import { openStore, type AppStore } from '../store/openStore';

type OpenedStore =
  | { status: 'opening' }
  | { status: 'open'; store: AppStore }
  | { status: 'failed'; error: unknown };

/** Opens the store of the stored session, and a new one each time the session changes. */
export function useOpenedStore(platform: AppPlatform): AppStore | null {
  const [opened, setOpened] = useState<OpenedStore>({ status: 'opening' });
  const [openCount, setOpenCount] = useState(0);
  const reopenStore = useCallback(() => {
    setOpened({ status: 'opening' });
    setOpenCount(count => count + 1);
  }, []);

  useEffect(() => {
    const opening = openStore(platform, reopenStore);
    opening.then(
      store => setOpened({ status: 'open', store }),
      error => setOpened({ status: 'failed', error }),
    );
    return () => {
      opening.then(store => store.close()).catch(() => undefined);
    };
  }, [platform, reopenStore, openCount]);

  if (opened.status === 'failed') {
    throw opened.error;
  }
  return opened.status === 'open' ? opened.store : null;
}
