import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DateTimeButton } from '@/components/shared/DateTimeButton';
import { MOMENT_ICONS } from '@/components/shared/icons';
import { IconTile, ListRow, PressableScale, Switch } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useIsNarrowScreen } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatMomentLabel } from '@/i18n/momentText';
import type { RoutineMoment } from '@/types';

export function MomentRow({
  moment,
  isSilent,
}: {
  moment: RoutineMoment;
  isSilent: boolean;
}): ReactElement {
  const { t } = useLocalizer();
  const { editMoment, setMomentEnabled } = useActions();
  const isNarrowScreen = useIsNarrowScreen();
  const label = formatMomentLabel(t, moment);
  const isCustom = moment.preset === 'custom';

  return (
    <ListRow
      icon={isCustom || isNarrowScreen ? undefined : MOMENT_ICONS[moment.preset]}
      leading={
        isCustom && (
          <PressableScale
            aria-label={t('moments.editNamed', { moment: label })}
            hitSlop={4}
            onPress={() => router.navigate(`/moment/${moment.id}`)}
          >
            <IconTile name="pencil-outline" tone="primary" />
          </PressableScale>
        )
      }
      title={label}
      subtitle={isSilent ? t('moments.silent') : undefined}
      trailing={
        <>
          <DateTimeButton
            variant="chip"
            mode="time"
            label={label}
            value={moment.time}
            onChange={(time) => editMoment(moment.id, { time })}
          />
          <Switch
            label={label}
            value={moment.enabled}
            onChange={(enabled) => setMomentEnabled(moment.id, enabled)}
          />
        </>
      }
    />
  );
}
