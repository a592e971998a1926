import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { Exchange } from '@/lib/conversation';
import { spacing } from '@/theme';

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface ConversationScroll {
  listRef: RefObject<FlatList<Exchange> | null>;
  onListLayout: LayoutHandler;
  onResponseLayout: LayoutHandler;
  onFooterLayout: LayoutHandler;
}

function useLayoutHeight(): [number, LayoutHandler] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}

/**
 * Scrolls the inverted list to its end, or to the start of the newest response when that is taller
 * than the list. A footer with content keeps the list at its end.
 */
export function useConversationScroll(exchanges: readonly Exchange[]): ConversationScroll {
  const listRef = useRef<FlatList<Exchange>>(null);
  const [listHeight, onListLayout] = useLayoutHeight();
  const [responseHeight, onResponseLayout] = useLayoutHeight();
  const [footerHeight, onFooterLayout] = useLayoutHeight();
  const offset = footerHeight > 0 ? 0 : Math.max(0, responseHeight + spacing.lg - listHeight);

  useEffect(
    () => listRef.current?.scrollToOffset({ offset, animated: false }),
    [offset, exchanges],
  );

  return { listRef, onListLayout, onResponseLayout, onFooterLayout };
}
