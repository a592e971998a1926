import type { ReactElement, ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useDevice';
import type { DocumentSection, ShareableDocument } from '@/lib/document/model';

import { DocumentTable } from './DocumentTable';
import { Card, Column, ListItem, Mascot, Row, Section, Text, type TintedIcon } from './ui';

interface SectionBodyProps {
  section: DocumentSection;
  columnIcons: readonly TintedIcon[];
}

function SectionBody({ section, columnIcons }: SectionBodyProps): ReactNode {
  switch (section.kind) {
    case 'list':
      return section.items.map((item, index) => <ListItem key={index}>{item}</ListItem>);
    case 'groups':
      return section.groups.map(({ title, items }) => (
        <Column key={title} gap="xs">
          <Text preset="label">{title}</Text>
          {items.map((item) => (
            <ListItem key={item}>{item}</ListItem>
          ))}
        </Column>
      ));
    case 'paragraph':
      return <Text>{section.text}</Text>;
    case 'table':
      return <DocumentTable {...section} columnIcons={columnIcons} />;
  }
}

interface DocumentPreviewProps {
  document: ShareableDocument;
  /** Required when `document` has a table. */
  columnIcons?: readonly TintedIcon[];
}

export function DocumentPreview({
  document,
  columnIcons = [],
}: DocumentPreviewProps): ReactElement {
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
          gap={section.kind === 'groups' ? 'sm' : 'xs'}
        >
          <SectionBody section={section} columnIcons={columnIcons} />
        </Section>
      ))}
      <Text preset="small" color="textMuted">
        {document.footer}
      </Text>
    </Card>
  );
}
