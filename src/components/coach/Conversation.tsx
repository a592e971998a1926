import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '@/components/shared/ui';
import { useRecords } from '@/hooks/useRecords';
import { groupExchanges, type Exchange } from '@/lib/conversation';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { ExchangeView } from './ExchangeView';

interface ConversationProps {
  header: ReactNode;
  footer: ReactNode;
  canRetry: boolean;
}

/** The list is inverted, which keeps the newest message in view when the keyboard opens. */
export function Conversation({ header, footer, canRetry }: ConversationProps): ReactElement {
  const messages = useRecords((records) => records.coachMessages);
  const exchanges = useMemo(() => groupExchanges(messages).reverse(), [messages]);
  const listRef = useRef<FlatList<Exchange>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [messages]);

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={exchanges}
      keyExtractor={(exchange) => exchange.question.id}
      renderItem={({ item }) => <ExchangeView exchange={item} canRetry={canRetry} />}
      initialNumToRender={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column gap="sm">{footer}</Column>}
      ListFooterComponent={<Column>{header}</Column>}
      ListFooterComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
});
