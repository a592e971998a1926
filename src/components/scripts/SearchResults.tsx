import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { getContentLink } from '@/components/shared/contentLinks';
import {
  Card,
  Chip,
  Column,
  ListCard,
  ListRow,
  Mascot,
  Row,
  Section,
  Text,
} from '@/components/shared/ui';
import { WarningCard } from '@/components/shared/WarningCard';
import { useStores } from '@/context/ServicesProvider';
import { searchContent } from '@/data/search';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCoachStore } from '@/hooks/useCoachStore';
import { useLocalizer } from '@/hooks/useLocalizer';
import { requiresImmediateHelp } from '@/lib/search/signs';
import { isBlank } from '@/lib/text';

const EXAMPLE_IDS = ['refusal', 'poop', 'night'] as const;

interface SearchResultsProps {
  query: string;
  onQueryChange: (query: string) => void;
}

function NoResults({ query, onQueryChange }: SearchResultsProps): ReactElement {
  const { t, content } = useLocalizer();
  const { setDraft } = useStores().coach;
  const hasDraft = useCoachStore((state) => !isBlank(state.draft));

  function openCoach(): void {
    if (!hasDraft) setDraft(query);
    router.navigate('/coach');
  }

  return (
    <>
      <Card>
        <Row gap="md">
          <Mascot size={56} />
          <Column grows>
            <Text role="heading" preset="section">
              {t('scripts.noResults.title')}
            </Text>
          </Column>
        </Row>
        <Text color="textMuted">{t('scripts.noResults.body')}</Text>
        <Row wraps>
          {EXAMPLE_IDS.map((id) => t(`scripts.noResults.examples.${id}`)).map((example) => (
            <Chip key={example} label={example} onPress={() => onQueryChange(example)} />
          ))}
        </Row>
      </Card>
      <ListCard>
        <ListRow
          icon={{ name: 'chat-outline', tone: 'pee' }}
          title={t('scripts.noResults.askCoach')}
          onPress={openCoach}
        />
        <ListRow {...getContentLink(content, { kind: 'guide', id: 'pediatrician' })} />
      </ListCard>
    </>
  );
}

export const SearchResults = memo(function SearchResults(props: SearchResultsProps): ReactElement {
  const { t, language, content } = useLocalizer();
  const { warning, results } = searchContent(language, props.query);
  const resultCountText = t('scripts.resultCount', { count: results.length });
  useAnnouncement(resultCountText);
  if (results.length === 0) return <NoResults {...props} />;

  return (
    <>
      {warning && requiresImmediateHelp(warning) && <WarningCard warning={warning} isAnnounced />}
      <Section title={resultCountText} color="textMuted">
        <ListCard>
          {results.map((result) => (
            <ListRow key={result.id} {...getContentLink(content, result)} />
          ))}
        </ListCard>
      </Section>
    </>
  );
});
