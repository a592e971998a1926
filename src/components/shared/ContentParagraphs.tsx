import type { ReactElement } from 'react';

import { InlineMarkdown } from './InlineMarkdown';
import { Text } from './ui';

export function ContentParagraphs({
  paragraphs,
}: {
  paragraphs: readonly string[];
}): ReactElement[] {
  return paragraphs.map((paragraph) => (
    <Text key={paragraph}>
      <InlineMarkdown source={paragraph} />
    </Text>
  ));
}
