import { Linking } from 'react-native';

import { useStores } from '@/context/ServicesProvider';

/** Returns a function that opens a link or a phone number in another app. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { reportFailure } = useStores().feedback;
  return (url) => reportFailure('open', Linking.openURL(url));
}
