const STYLES = `
  @page { size: A4; margin: 14mm; }
  html { color-scheme: only light; background: #FFFFFF; }
  body { margin: 0; color: #15202B; font: 10pt/1.35 -apple-system, 'PingFang HK', sans-serif; }
  @media screen { body { max-width: 182mm; margin: auto; padding: 12pt; } }
  h1 { margin: 0 0 8pt; padding-bottom: 4pt; border-bottom: 3pt solid #FFC21A; font-size: 18pt; }
  h2 { margin: 14pt 0 2pt; font-size: 12pt; break-after: avoid; }
  p { margin: 3pt 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  section { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid #D9D5CB; text-align: right; }
  tr > :first-child { text-align: left; white-space: nowrap; }
  tbody tr:last-child td { border-top: 1.5pt solid #15202B; border-bottom: 0; font-weight: bold; }
`;

/** All text enters a document through this function, which escapes it. */
export function renderText(tag: 'title' | 'h1' | 'h2' | 'p' | 'th' | 'td', text: string): string {
  const escaped = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tag}>${escaped}</${tag}>`;
}

function renderRow(tag: 'th' | 'td', cells: string[]): string {
  return `<tr>${cells.map((cell) => renderText(tag, cell)).join('')}</tr>`;
}

/** The last of `rows` is styled as the total. */
export function renderTable(heading: string, headers: string[], rows: string[][]): string {
  return `<section>${renderText('h2', heading)}<table>
    <thead>${renderRow('th', headers)}</thead>
    <tbody>${rows.map((row) => renderRow('td', row)).join('\n')}</tbody>
  </table></section>`;
}

/** `blocks` are results of `renderText` and `renderTable`. */
export function renderDocument(language: string, title: string, blocks: string[]): string {
  return `<!DOCTYPE html>
<html lang="${language}">
  <head><meta charset="utf-8">${renderText('title', title)}<style>${STYLES}</style></head>
  <body>${renderText('h1', title)}${blocks.join('\n')}</body>
</html>`;
}
