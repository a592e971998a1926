import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip, ListCard, ListRow, Row, Section, Switch, Text } from '@/components/shared/ui';
import { useServices, useStores } from '@/context/ServicesProvider';
import { useDevice } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MINUTE_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/localTime';

import { devSettings } from '../devSettings';
import { FAKE_COACH_MODES, type FakeCoachMode } from '../fakeCoachClient';
import { SAMPLE_FAMILIES } from '../samples/families';
import { loadSampleFamily } from '../samples/loadSampleFamily';

const CLOCK_STEPS = [
  { label: '−1 day', minuteCount: -MINUTES_PER_DAY },
  { label: '+1 hour', minuteCount: MINUTES_PER_HOUR },
  { label: '+1 day', minuteCount: MINUTES_PER_DAY },
];

function shiftClock(minuteCount: number): void {
  devSettings.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + minuteCount * MINUTE_MS,
  }));
}

export function ClockControls(): ReactElement {
  const { formatDate, formatTime } = useLocalizer();
  const now = useDevice((state) => state.now);
  return (
    <Section title="Clock">
      <Text>{`${formatDate(now.localDate, 'long')}, ${formatTime(now.localTime)}`}</Text>
      <Row wraps gap="xs">
        {CLOCK_STEPS.map(({ label, minuteCount }) => (
          <Chip key={label} label={label} onPress={() => shiftClock(minuteCount)} />
        ))}
        <Chip label="Real time" onPress={() => devSettings.setState({ clockOffsetMs: 0 })} />
      </Row>
    </Section>
  );
}

export function SampleControls({ onLoaded }: { onLoaded: () => void }): ReactElement {
  const stores = useStores();
  const { clock } = useServices();
  return (
    <Section title="Sample family (replaces all data)">
      <Row wraps gap="xs">
        {Object.values(SAMPLE_FAMILIES).map((family) => (
          <Chip
            key={family.label}
            label={family.label}
            onPress={() => loadSampleFamily(stores, clock, family).then(onLoaded)}
          />
        ))}
      </Row>
    </Section>
  );
}

export function CoachControls(): ReactElement {
  const { coachMode, isOffline } = useStore(devSettings);
  const coachUrl = process.env.EXPO_PUBLIC_COACH_URL;
  return (
    <Section title="Coach">
      {coachUrl ? (
        <Text>{`Connected to ${coachUrl}`}</Text>
      ) : (
        <Row wraps gap="xs">
          {(Object.keys(FAKE_COACH_MODES) as FakeCoachMode[]).map((mode) => (
            <Chip
              key={mode}
              label={FAKE_COACH_MODES[mode].label}
              icon={mode === coachMode ? 'check' : undefined}
              isTinted={mode === coachMode}
              onPress={() => devSettings.setState({ coachMode: mode })}
            />
          ))}
        </Row>
      )}
      <ListCard>
        <ListRow
          title="Simulate offline"
          trailing={
            <Switch
              label="Simulate offline"
              value={isOffline}
              onChange={(value) => devSettings.setState({ isOffline: value })}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
