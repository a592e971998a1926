import { themes } from '@/theme';

import { buildMascotSvg } from '../mascotSvg';
import type { DocumentSection, ShareableDocument, Table, TableRow } from './model';
import { formatDocumentText } from './text';

const { colors, softColors } = themes.light;

const STYLE_SHEET = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: 'Avenir Next', Roboto, Helvetica, Arial, sans-serif; line-height: 1.3; color: ${colors.text}; overflow-wrap: anywhere; }
.large { font-size: 14pt; }
.medium { font-size: 10.5pt; }
.small { font-size: 9.5pt; }
.smallest { font-size: 8pt; }
.small .groups ul, .smallest .groups ul { padding-left: 0; }
.small .groups li, .smallest .groups li { display: inline; margin-right: 0.4em; }
header { display: flex; align-items: center; gap: 14pt; margin-bottom: 1.1em; }
header svg { flex: none; width: 5.5em; height: 5.5em; }
h1 { font: 600 2.1em/1.15 Georgia, serif; margin-bottom: 0.15em; }
h2 { font-size: 0.9em; letter-spacing: 0.08em; text-transform: uppercase; margin-bottom: 0.5em; }
h3 { font-size: 1em; margin-top: 0.55em; }
header p, footer, td[colspan] { color: ${colors.textMuted}; }
main { display: grid; grid-template-columns: 1fr; grid-auto-columns: 1fr; gap: 0.8em; }
section { padding: 1em 1.2em; border-radius: 14pt; }
section.groups { grid-row: span 2; }
section.groups ~ section.list { grid-column: 2; }
section.groups ~ section.paragraph { grid-column: span 2; }
ul { padding-left: 1.1em; }
li { margin-top: 0.2em; }
li, section p { white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; font-size: 0.85em; overflow-wrap: normal; }
th, td { padding: 0.35em 0.5em; text-align: center; }
tbody tr { border-top: 1px solid ${colors.surface}; }
tbody th { padding-left: 0; text-align: left; white-space: nowrap; }
footer { margin-top: 1.1em; font-size: 0.85em; text-align: center; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatElements(tag: string, texts: readonly string[]): string {
  return texts.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('');
}

function formatRow(row: TableRow, columnCount: number): string {
  const cells =
    'text' in row
      ? `<td colspan="${columnCount}">${escapeHtml(row.text)}</td>`
      : formatElements('td', row.cells);
  return `<tr><th>${escapeHtml(row.label)}</th>${cells}</tr>`;
}

function formatTable({ columns, rows }: Table): string {
  const head = `<tr><td></td>${formatElements('th', columns)}</tr>`;
  const body = rows.map((row) => formatRow(row, columns.length)).join('');
  return `<table><thead>${head}</thead><tbody>${body}</tbody></table>`;
}

function formatSectionBody(section: DocumentSection): string {
  switch (section.kind) {
    case 'list':
      return `<ul>${formatElements('li', section.items)}</ul>`;
    case 'groups':
      return section.groups
        .map(
          ({ title, items }) =>
            `<h3>${escapeHtml(title)}</h3><ul>${formatElements('li', items)}</ul>`,
        )
        .join('');
    case 'paragraph':
      return `<p>${escapeHtml(section.text)}</p>`;
    case 'table':
      return formatTable(section);
  }
}

function formatSection(section: DocumentSection): string {
  return `<section class="${section.kind}" style="background: ${softColors[section.tone]}">
<h2 style="color: ${colors[section.tone]}">${escapeHtml(section.title)}</h2>
${formatSectionBody(section)}
</section>`;
}

/** Returns the class of the body. Longer text is set smaller, so that a brief fits on one page. */
function selectSizeClass(document: ShareableDocument): string {
  const characterCount = formatDocumentText(document).length;
  if (characterCount < 1200) return 'large';
  if (characterCount < 2100) return 'medium';
  return characterCount < 3000 ? 'small' : 'smallest';
}

export function formatDocumentHtml(document: ShareableDocument): string {
  const title = escapeHtml(document.title);
  return `<!doctype html>
<html lang="${document.language}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
<body class="${selectSizeClass(document)}">
<header>${buildMascotSvg({ isAsleep: false })}<div><h1>${title}</h1><p>${escapeHtml(document.subtitle)}</p></div></header>
<main>${document.sections.map(formatSection).join('')}</main>
<footer>${escapeHtml(document.footer)}</footer>
</body>
</html>`;
}
