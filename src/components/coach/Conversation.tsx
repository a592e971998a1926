import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Column } from '@/components/shared/ui';
import { useConversationScroll } from '@/hooks/useConversationScroll';
import { useRecords } from '@/hooks/useRecords';
import { groupExchanges } from '@/lib/conversation';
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
  const { listRef, onListLayout, onResponseLayout, onFooterLayout } =
    useConversationScroll(exchanges);

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={exchanges}
      keyExtractor={(exchange) => exchange.question.id}
      renderItem={({ item, index }) => (
        <ExchangeView
          exchange={item}
          canRetry={canRetry}
          onResponseLayout={index === 0 ? onResponseLayout : undefined}
        />
      )}
      onLayout={onListLayout}
      initialNumToRender={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="sm" onLayout={onFooterLayout}>
          {footer}
        </Column>
      }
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
