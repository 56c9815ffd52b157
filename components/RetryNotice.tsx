import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Notice } from './Notice';

export function RetryNotice({ text, onRetry }: { text: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(text);
  return <Notice tone="error" text={text} trailingText={t('common.retry')} onPress={onRetry} />;
}
