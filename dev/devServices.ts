import { toTimestamp } from '@/lib/wallClock';
import { createPhoneServices } from '@/phoneServices';
import type { Clock } from '@/services/clock';
import { createCoachClient, type CoachClient } from '@/services/coachClient';
import type { Connectivity } from '@/services/connectivity';
import type { Services } from '@/services/services';

import { devSettings } from './devSettings';
import { createFakeCoachClient } from './fakeCoachClient';

/** Calls `listener` on a change of either `source` or the dev settings. */
function subscribeWithDevSettings(
  source: Pick<Clock, 'subscribe'>,
  listener: () => void,
): () => void {
  const unsubscribeSource = source.subscribe(listener);
  const unsubscribeSettings = devSettings.subscribe(listener);
  return () => {
    unsubscribeSource();
    unsubscribeSettings();
  };
}

function createOffsetClock(clock: Clock): Clock {
  return {
    getNow: () =>
      toTimestamp(Date.now() + devSettings.getState().clockOffsetMs, clock.getTimeZone()),
    getTimeZone: clock.getTimeZone,
    subscribe: (listener) => subscribeWithDevSettings(clock, listener),
  };
}

function createSwitchableConnectivity(connectivity: Connectivity): Connectivity {
  async function isOnline(): Promise<boolean> {
    return (await connectivity.isOnline()) && !devSettings.getState().isOffline;
  }
  return {
    isOnline,
    subscribe: (listener) =>
      subscribeWithDevSettings(connectivity, () => void isOnline().then(listener)),
  };
}

function selectCoachClient(configuredClient: CoachClient | null): CoachClient | null {
  const { hasCoach, coachUrl } = devSettings.getState();
  if (!hasCoach) return null;
  if (coachUrl) return createCoachClient(coachUrl);
  return configuredClient ?? createFakeCoachClient(() => devSettings.getState().coachMode);
}

/** The phone's services, with a clock, a connection and a coach that the dev panel controls. */
export function createDevServices(): Services {
  const services = createPhoneServices();
  return {
    ...services,
    clock: createOffsetClock(services.clock),
    connectivity: createSwitchableConnectivity(services.connectivity),
    coachClient: selectCoachClient(services.coachClient),
  };
}
