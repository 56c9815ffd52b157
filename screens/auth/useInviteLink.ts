import { useEffect, useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { parseInviteLink } from '../../domain/team/inviteLink';
import { i18n } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { showErrorToast } from '../../utils/toasts';

// Kept outside the store and the navigator, because signing in replaces both.
let linkedCode: string | null = null;
let handledInitialUrl: string | null = null;
const listeners = new Set<() => void>();

function setLinkedCode(code: string | null): void {
  linkedCode = code;
  listeners.forEach(listener => listener());
}

function subscribeToLinkedCode(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The code of the latest invite link that opened the app, until its user is in a company. */
export function useLinkedInviteCode(): string | null {
  return useSyncExternalStore(subscribeToLinkedCode, () => linkedCode);
}

/** Receives invite links, both the one that started the app and those opened while it runs. */
export function useInviteLinkListener(): void {
  const hasCompany = useAppSelector(state => Boolean(state.session.account?.membership));

  useEffect(() => {
    function handleUrl(url: string): void {
      const code = parseInviteLink(url);
      if (code && hasCompany) {
        showErrorToast(i18n.t('auth.join.alreadyMember'));
      } else if (code) {
        setLinkedCode(code);
      }
    }

    if (hasCompany) {
      setLinkedCode(null);
    }
    // The initial URL is reported again at each change of session.
    Linking.getInitialURL().then(url => {
      if (url && url !== handledInitialUrl) {
        handledInitialUrl = url;
        handleUrl(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [hasCompany]);
}
