import type { ReactElement } from 'react';

import { IconTile, Row, Text, type TintedIcon } from '@/components/shared/ui';
import { useHasLargeText } from '@/hooks/useDevice';

export function ArticleTitle({ icon, title }: { icon: TintedIcon; title: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && <IconTile {...icon} size={52} />}
      <Text role="heading" preset="title">
        {title}
      </Text>
    </Row>
  );
}
