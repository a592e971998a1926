import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';

import { ServicesProvider } from '@/context/ServicesProvider';
import type { Services } from '@/services/services';

const routes = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();

/** `children` render over every screen, with access to the same services. */
export function AppRoot({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
      {children}
    </ServicesProvider>
  );
}
