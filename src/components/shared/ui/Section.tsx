import type { PropsWithChildren, ReactElement } from 'react';

import type { ColorName, spacing } from '@/theme';

import { Column } from './layout';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  color?: ColorName;
  gap?: keyof typeof spacing;
}

export function Section({
  title,
  color = 'primary',
  gap = 'sm',
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap={gap}>
      <Text role="heading" preset="eyebrow" color={color}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
