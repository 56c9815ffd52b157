import { usePlatform } from '../../store/hooks';
import { openExternalUrl } from '../../utils/externalLinks';

/** Returns a function that opens the web account, where an owner manages the plan. */
export function useOpenWebAccount(): () => void {
  const { apiUrl } = usePlatform();
  return () => openExternalUrl(`${apiUrl}/web`);
}
