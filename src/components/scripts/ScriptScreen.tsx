import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';

import { openGuide } from '@/components/shared/contentLinks';
import { SCRIPT_ICONS } from '@/components/shared/icons';
import { Button, IconButton, NavigationHeader, Screen } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { getScript, type ScriptId } from '@/lib/content';

import { ArticleTitle } from './ArticleTitle';
import { LinesCard } from './LinesCard';
import { SayCard } from './SayCard';

function FavoriteButton({ id }: { id: ScriptId }): ReactElement {
  const { t } = useLocalizer();
  const { setFavorite } = useActions();
  const isFavorite = useRecords(({ favoriteIds }) => favoriteIds.includes(id));
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'textMuted'}
      label={t(isFavorite ? 'scripts.removeFavorite' : 'scripts.addFavorite')}
      onPress={() => {
        void selectionAsync();
        return setFavorite(id, !isFavorite);
      }}
    />
  );
}

export function ScriptScreen({ id }: { id: ScriptId }): ReactElement {
  const { t, content, formatQuotation } = useLocalizer();
  const script = getScript(content, id);
  return (
    <Screen header={<NavigationHeader action={<FavoriteButton id={id} />} />}>
      <ArticleTitle icon={SCRIPT_ICONS[id]} title={script.title} />
      <SayCard title={t('scripts.say')} lines={script.say} />
      <LinesCard title={t('scripts.do')} lines={script.do} marker="number" />
      <LinesCard
        title={t('scripts.avoid')}
        lines={script.avoid.map(formatQuotation)}
        marker="cross"
        tone="accident"
      />
      {script.pediatrician.length > 0 && (
        <LinesCard title={t('scripts.pediatrician')} lines={script.pediatrician} tone="star">
          <Button
            variant="soft"
            icon="stethoscope"
            label={t('common.allWarningSigns')}
            onPress={() => openGuide('pediatrician')}
          />
        </LinesCard>
      )}
    </Screen>
  );
}
