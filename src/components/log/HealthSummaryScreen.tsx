import { useState, type ReactElement } from 'react';

import { DocumentActions } from '@/components/shared/DocumentActions';
import { DocumentPreview } from '@/components/shared/DocumentPreview';
import { EVENT_ICONS } from '@/components/shared/icons';
import { LoadFailure } from '@/components/shared/LoadFailure';
import { ListCard, ListRow, NavigationHeader, Screen, Switch } from '@/components/shared/ui';
import { useChildProfile } from '@/hooks/useChild';
import { useDevice } from '@/hooks/useDevice';
import { useHealthRecords } from '@/hooks/useEventQuery';
import { useLocalizer } from '@/hooks/useLocalizer';
import { buildHealthSummaryDocument, COLUMN_TYPES } from '@/i18n/healthSummaryDocument';
import { summarizeHealth } from '@/lib/healthSummary';

const COLUMN_ICONS = [...COLUMN_TYPES.map((type) => EVENT_ICONS[type]), EVENT_ICONS.night_dry];

export function HealthSummaryScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { name: childName, ageYears } = useChildProfile();
  const now = useDevice((state) => state.now);
  const records = useHealthRecords();
  const [includesNotes, setIncludesNotes] = useState(false);
  const header = <NavigationHeader title={t('healthSummary.title')} />;

  if (records.status !== 'ready') {
    return (
      <Screen header={header}>
        {records.status === 'failed' && <LoadFailure onRetry={records.refresh} />}
      </Screen>
    );
  }
  const summary = summarizeHealth(records.data, now);
  const document = buildHealthSummaryDocument(localizer, summary, {
    childName,
    ageYears,
    includesNotes,
  });
  return (
    <Screen header={header} footer={<DocumentActions document={document} />}>
      <ListCard>
        <ListRow
          icon={{ name: 'note-text-outline', tone: 'night' }}
          title={t('healthSummary.includeNotes')}
          trailing={
            <Switch
              label={t('healthSummary.includeNotes')}
              value={includesNotes}
              onChange={setIncludesNotes}
            />
          }
        />
      </ListCard>
      <DocumentPreview document={document} columnIcons={COLUMN_ICONS} />
    </Screen>
  );
}
