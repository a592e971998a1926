import type { ReactElement } from 'react';

import { EVENT_ICONS } from '@/components/shared/icons';
import { ListCard, ListRow, Sheet } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EventType } from '@/types';

const SHEET_TYPES = ['dry_check', 'night_dry', 'night_wet', 'diaper_poop'] as const;

interface MoreSheetProps {
  onSelect: (type: EventType) => unknown;
  onClose: () => void;
}

export function MoreSheet({ onSelect, onClose }: MoreSheetProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Sheet title={t('quickLog.moreTitle')} onClose={onClose}>
      <ListCard>
        {SHEET_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={EVENT_ICONS[type]}
            title={type === 'dry_check' ? t('quickLog.dryCheck') : t(`eventTypes.${type}`)}
            subtitle={type === 'diaper_poop' ? t('quickLog.diaperPoopHint') : undefined}
            indicator={null}
            onPress={() => {
              onClose();
              onSelect(type);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
