import { useEffect } from 'react';
import { announceText } from '../utils/announcements';

/** Has the screen reader speak `text` whenever it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
