import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContentLink } from '@/components/shared/contentLinks';
import { Chip, FontScaleLimit } from '@/components/shared/ui';
import { analyzeMessage, type SearchResult } from '@/data/search';
import { useLocalizer } from '@/hooks/useLocalizer';

import { COACH_BUBBLE_INDENT } from './bubbles';
import { WarningCard } from './WarningCard';

function MatchLink({ match }: { match: SearchResult }): ReactElement {
  const { t, content } = useLocalizer();
  const { title, onPress } = getContentLink(content, match);
  return (
    <View style={styles.link}>
      <Chip
        isTinted
        icon="book-open-page-variant-outline"
        label={t(`scripts.links.${match.kind}`, { title })}
        onPress={onPress}
      />
    </View>
  );
}

interface MessageHelpProps {
  text: string;
  isAnnounced: boolean;
}

/** The help that needs no reply. It is matched on the device, against `text` as typed. */
export const MessageHelp = memo(function MessageHelp({
  text,
  isAnnounced,
}: MessageHelpProps): ReactElement {
  const { language } = useLocalizer();
  const { warning, match } = analyzeMessage(language, text);
  return (
    <FontScaleLimit>
      {match && <MatchLink match={match} />}
      {warning && <WarningCard warning={warning} isAnnounced={isAnnounced} />}
    </FontScaleLimit>
  );
});

const styles = StyleSheet.create({
  link: { alignItems: 'flex-start', paddingLeft: COACH_BUBBLE_INDENT },
});
