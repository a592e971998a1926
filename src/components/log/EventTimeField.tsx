import type { ReactElement } from 'react';

import { DateTimeButton } from '@/components/shared/DateTimeButton';
import { Chip, Field, FieldError, Grid, Row } from '@/components/shared/ui';
import { useServices } from '@/context/ServicesProvider';
import { useToday } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getEarliestEventDate, type EventTimeError } from '@/lib/events';
import { shiftDate } from '@/lib/localDate';
import { MINUTE_MS } from '@/lib/localTime';
import { toTimestamp } from '@/lib/wallClock';
import type { WallClock } from '@/types';

interface EventTimeFieldProps {
  value: WallClock;
  error: EventTimeError | undefined;
  onChange: (changes: Partial<WallClock>) => void;
}

export function EventTimeField({ value, error, onChange }: EventTimeFieldProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { clock } = useServices();
  const today = useToday();
  const isTimeInvalid = error === 'future' && value.localDate === today;

  function selectMinutesAgo(minuteCount: number): void {
    const { localDate, localTime } = toTimestamp(
      clock.getNow().at - minuteCount * MINUTE_MS,
      clock.getTimeZone(),
    );
    onChange({ localDate, localTime });
  }

  return (
    <Field label={t('eventForm.timeLabel')}>
      <Row wraps>
        <Chip label={t('eventForm.fifteenMinutesAgo')} onPress={() => selectMinutesAgo(15)} />
        <Chip label={t('eventForm.oneHourAgo')} onPress={() => selectMinutesAgo(60)} />
        <Chip
          label={t('common.yesterday')}
          onPress={() => onChange({ localDate: shiftDate(today, -1) })}
        />
      </Row>
      <Grid columnCounts={[2]} minCellWidth={150}>
        <DateTimeButton
          variant="field"
          mode="date"
          label={t('common.date')}
          hasError={error !== undefined && !isTimeInvalid}
          value={value.localDate}
          onChange={(localDate) => onChange({ localDate })}
        />
        <DateTimeButton
          variant="field"
          mode="time"
          label={t('common.time')}
          hasError={isTimeInvalid}
          value={value.localTime}
          onChange={(localTime) => onChange({ localTime })}
        />
      </Grid>
      {error === 'future' && <FieldError message={t('eventForm.futureError')} />}
      {error === 'tooOld' && (
        <FieldError
          message={t('eventForm.tooOldError', {
            date: formatDate(getEarliestEventDate(today), 'short'),
          })}
        />
      )}
    </Field>
  );
}
