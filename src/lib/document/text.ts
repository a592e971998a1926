import { EMPTY_CELL, type DocumentSection, type ShareableDocument, type TableRow } from './model';

/** Formats a table row as one line, for media that are too narrow for columns. */
export function formatRowText(row: TableRow, columns: readonly string[]): string {
  if ('text' in row) return row.text;
  return row.cells
    .flatMap((cell, index) => (cell === EMPTY_CELL ? [] : [`${columns[index]} ${cell}`]))
    .join(' · ');
}

function formatListItem(item: string): string {
  return `• ${item}`;
}

function listSectionLines(section: DocumentSection): string[] {
  switch (section.kind) {
    case 'list':
      return section.items.map(formatListItem);
    case 'groups':
      return section.groups.flatMap(({ title, items }) => [title, ...items.map(formatListItem)]);
    case 'paragraph':
      return [section.text];
    case 'table':
      return section.rows.map((row) =>
        formatListItem(`${row.label} — ${formatRowText(row, section.columns)}`),
      );
  }
}

export function formatDocumentText({
  title,
  subtitle,
  sections,
  footer,
}: ShareableDocument): string {
  const sectionTexts = sections.map((section) =>
    [section.title.toUpperCase(), ...listSectionLines(section)].join('\n'),
  );
  return [`${title}\n${subtitle}`, ...sectionTexts, footer].join('\n\n');
}
