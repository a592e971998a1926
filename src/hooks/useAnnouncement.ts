import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';

/** Has the screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined): void {
  const { announceText } = useServices();
  useEffect(() => {
    if (text) announceText(text);
  }, [announceText, text]);
}
