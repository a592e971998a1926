import type { Tone } from '@/theme';

/** A row has a cell for each column, or one line of text across them all. */
export type TableRow = { label: string } & ({ cells: string[] } | { text: string });

export interface Table {
  columns: string[];
  rows: TableRow[];
}

export type DocumentSection = { title: string; tone: Tone } & (
  | { kind: 'list'; items: string[] }
  | { kind: 'groups'; groups: { title: string; items: string[] }[] }
  | { kind: 'paragraph'; text: string }
  | ({ kind: 'table' } & Table)
);

/** The one value behind a preview, its shared text and its printed page. Strings are plain text. */
export interface ShareableDocument {
  language: string;
  title: string;
  subtitle: string;
  sections: DocumentSection[];
  footer: string;
}

/** Marks a table cell with nothing to report. */
export const EMPTY_CELL = '–';
