import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContentLink } from '@/components/shared/contentLinks';
import { Chip } from '@/components/shared/ui';
import { WarningCard } from '@/components/shared/WarningCard';
import { analyzeMessage, type SearchResult } from '@/data/search';
import { useLocalizer } from '@/hooks/useLocalizer';

import { COACH_BUBBLE_INDENT } from './bubbles';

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

interface MessageHelpProps extends PropsWithChildren {
  text: string;
  isAnnounced: boolean;
}

/** Surrounds `children`, the reply, with help that is matched on the device against `text`. */
export function MessageHelp({ text, isAnnounced, children }: MessageHelpProps): ReactElement {
  const { language } = useLocalizer();
  const { warning, match } = useMemo(() => analyzeMessage(language, text), [language, text]);
  return (
    <>
      {warning && <WarningCard warning={warning} isAnnounced={isAnnounced} />}
      {children}
      {match && <MatchLink match={match} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'flex-start', paddingLeft: COACH_BUBBLE_INDENT },
});
