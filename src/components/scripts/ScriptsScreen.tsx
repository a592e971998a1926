import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { Chip, Icon, PressableScale, Screen, TabHeader, TextInput } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { isBlank } from '@/lib/text';
import { spacing } from '@/theme';

import { ScriptLibrary } from './ScriptLibrary';
import { SearchResults } from './SearchResults';

export function ScriptsScreen(): ReactElement {
  const { t } = useLocalizer();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen scrollProps={{ keyboardDismissMode: 'on-drag' }}>
      <TabHeader
        eyebrow={t('scripts.eyebrow')}
        title={t('tabs.scripts')}
        action={
          <Chip
            isTinted
            icon="account-heart-outline"
            label={t('brief.title')}
            onPress={() => router.navigate('/brief')}
          />
        }
      />
      <TextInput
        role="searchbox"
        label={t('scripts.searchLabel')}
        placeholder={t('scripts.searchPlaceholder')}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        leading={<Icon name="magnify" color="textMuted" />}
        trailing={
          query !== '' && (
            <PressableScale
              aria-label={t('scripts.clearSearch')}
              hitSlop={spacing.md}
              onPress={() => setQuery('')}
            >
              <Icon name="close-circle" color="textMuted" size={24} />
            </PressableScale>
          )
        }
      />
      {isBlank(deferredQuery) ? (
        <ScriptLibrary />
      ) : (
        <SearchResults query={deferredQuery} onQueryChange={setQuery} />
      )}
    </Screen>
  );
}
