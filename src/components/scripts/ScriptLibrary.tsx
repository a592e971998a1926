import { memo, type ReactElement } from 'react';

import { openGuide, openScript } from '@/components/shared/contentLinks';
import { GUIDE_ICONS, SCRIPT_ICONS } from '@/components/shared/icons';
import {
  getSurfaceStyle,
  Grid,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  PressableScale,
  Row,
  Text,
} from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import type { Script } from '@/lib/content';
import { spacing } from '@/theme';

function ScriptTile({ script: { id, title } }: { script: Script }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const isFavorite = useRecords(({ favoriteIds }) => favoriteIds.includes(id));
  return (
    <PressableScale
      aria-label={isFavorite ? t('scripts.favoriteTile', { title }) : title}
      onPress={() => openScript(id)}
      style={styles.tile}
    >
      <Row alignsTop spreads>
        <IconTile {...SCRIPT_ICONS[id]} size={44} />
        {isFavorite && <Icon name="star" color="favorite" size={18} />}
      </Row>
      <Text preset="label">{title}</Text>
    </PressableScale>
  );
}

export const ScriptLibrary = memo(function ScriptLibrary(): ReactElement {
  const { t, content } = useLocalizer();
  return (
    <>
      <Grid columnCounts={[3, 2]} minCellWidth={106}>
        {content.scripts.map((script) => (
          <ScriptTile key={script.id} script={script} />
        ))}
      </Grid>
      <Text role="heading" preset="section">
        {t('scripts.guidesTitle')}
      </Text>
      <ListCard>
        {content.guides.map(({ id, title }) => (
          <ListRow key={id} icon={GUIDE_ICONS[id]} title={title} onPress={() => openGuide(id)} />
        ))}
      </ListCard>
    </>
  );
});

const useStyles = createThemedStyles((theme) => ({
  tile: { ...getSurfaceStyle(theme), flexGrow: 1, gap: spacing.xs, padding: 12, paddingRight: 8 },
}));
