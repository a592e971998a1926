import type { ReactElement } from 'react';

import { EVENT_ICONS } from '@/components/shared/icons';
import { ChoiceTile, Field, Grid, Icon, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EVENT_TYPES } from '@/lib/events';
import type { EventType } from '@/types';

interface EventTypeFieldProps {
  value: EventType;
  onChange: (type: EventType) => void;
}

export function EventTypeField({ value, onChange }: EventTypeFieldProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Field label={t('eventForm.typeLabel')}>
      <Grid
        role="radiogroup"
        aria-label={t('eventForm.typeLabel')}
        columnCounts={[3, 2]}
        minCellWidth={86}
      >
        {EVENT_TYPES.map((type) => (
          <ChoiceTile
            key={type}
            label={t(`eventTypes.${type}`)}
            isSelected={type === value}
            onSelect={() => onChange(type)}
          >
            <Icon name={EVENT_ICONS[type].name} color={EVENT_ICONS[type].tone} size={24} />
            <Text preset="caption" isCentered>
              {t(`eventTypes.${type}`)}
            </Text>
          </ChoiceTile>
        ))}
      </Grid>
    </Field>
  );
}
