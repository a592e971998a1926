import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EVENT_ICONS } from '@/components/shared/icons';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useQuickLog } from '@/hooks/useQuickLog';
import { BAR_MARGIN, SCREEN_MARGIN } from '@/theme';

import { MoreSheet } from './MoreSheet';
import { QuickLogButton } from './QuickLogButton';

const BAR_TYPES = ['pee', 'poop', 'accident_pee', 'sit_no_result'] as const;

export function QuickLogBar(): ReactElement {
  const { t } = useLocalizer();
  const logEvent = useQuickLog();
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  return (
    <View style={styles.bar}>
      {BAR_TYPES.map((type) => (
        <QuickLogButton
          key={type}
          icon={EVENT_ICONS[type]}
          label={t(`quickLog.buttons.${type}`)}
          detail={type === 'sit_no_result' ? t('quickLog.noResult') : undefined}
          // The promise is discarded, so that a tap during a pending write also logs an event.
          onPress={() => void logEvent(type)}
        />
      ))}
      <QuickLogButton
        icon={{ name: 'dots-horizontal', tone: 'night' }}
        label={t('quickLog.more')}
        onPress={() => setIsMoreOpen(true)}
      />
      {isMoreOpen && <MoreSheet onSelect={logEvent} onClose={() => setIsMoreOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    marginHorizontal: BAR_MARGIN - SCREEN_MARGIN,
  },
});
