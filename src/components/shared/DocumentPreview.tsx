import type { ReactElement, ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useDevice';
import type { DocumentSection, ShareableDocument } from '@/lib/document/model';
import { formatRowText } from '@/lib/document/text';

import { Card, Column, ListItem, Mascot, Row, Section, Text } from './ui';

function SectionBody({ section }: { section: DocumentSection }): ReactNode {
  switch (section.kind) {
    case 'list':
      return section.items.map((item, index) => <ListItem key={index}>{item}</ListItem>);
    case 'paragraph':
      return <Text>{section.text}</Text>;
    case 'table':
      return section.rows.map((row) => (
        <Column key={row.label} accessible>
          <Text preset="label">{row.label}</Text>
          <Text preset="small" color="textMuted">
            {formatRowText(row, section.columns)}
          </Text>
        </Column>
      ));
  }
}

export function DocumentPreview({ document }: { document: ShareableDocument }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Card accessibilityLanguage={document.language}>
      <Row>
        {!hasLargeText && <Mascot size={46} />}
        <Text role="heading" preset="heading">
          {document.title}
        </Text>
      </Row>
      <Text color="textMuted">{document.subtitle}</Text>
      {document.sections.map((section) => (
        <Section
          key={section.title}
          title={section.title}
          color={section.tone}
          gap={section.kind === 'table' ? 'sm' : 'xs'}
        >
          <SectionBody section={section} />
        </Section>
      ))}
      <Text preset="small" color="textMuted">
        {document.footer}
      </Text>
    </Card>
  );
}
