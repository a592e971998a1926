import type { PropsWithChildren, ReactElement } from 'react';

import { ContentList } from '@/components/shared/ContentList';
import { Card, Section } from '@/components/shared/ui';
import type { Tone } from '@/theme';

interface LinesCardProps extends PropsWithChildren {
  title: string;
  lines: readonly string[];
  marker?: 'bullet' | 'cross' | 'number';
  tone?: Tone;
}

export function LinesCard({ title, lines, marker, tone, children }: LinesCardProps): ReactElement {
  return (
    <Card>
      <Section title={title} color={tone}>
        <ContentList lines={lines} marker={marker} preset="script" />
      </Section>
      {children}
    </Card>
  );
}
