import type { ReactElement } from 'react';

import type { TextPreset } from '@/typography';

import { InlineMarkdown } from './InlineMarkdown';
import { ListItem } from './ui';

interface ContentListProps {
  lines: readonly string[];
  marker?: 'bullet' | 'cross' | 'number';
  preset?: TextPreset;
}

export function ContentList({ lines, marker, preset }: ContentListProps): ReactElement[] {
  return lines.map((line, index) => (
    <ListItem key={line} marker={marker === 'number' ? index + 1 : marker} preset={preset}>
      <InlineMarkdown source={line} />
    </ListItem>
  ));
}
