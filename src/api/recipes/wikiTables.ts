import { convertToPlainText } from './plainText';

const TABLE_PATTERN = /^\{\|.*([^]*?)(?:^\|\}|(?![^]))/gm;
const AMOUNT_COLUMN = /count|volume|weight|mass|amount|quantity|metric|imperial/i;
const RATIO_COLUMN = /%|percent/i;

function readCells(row: string): string[] {
  return row
    .replace(/^\|\+.*/gm, '')
    .split(/\n[|!]|\|\||!!/)
    .slice(1)
    .map((cell) =>
      convertToPlainText(cell.slice(cell.lastIndexOf('|') + 1)).replace(/^(?:[-–—]|n\/a)$/i, ''),
    );
}

function renderRow(cells: string[], headers: string[]): string {
  if (cells.length === 1 && headers.length > 1) return cells.join('');
  const nameIndex = headers.findIndex((header) => /ingredient|name|item/i.test(header));
  const name = cells[nameIndex] ?? '';
  if (/^total\b/i.test(name)) return '';

  const selectCells = (isMatch: (header: string) => boolean): string[] =>
    cells.filter((cell, index) => cell !== '' && index !== nameIndex && isMatch(headers[index] ?? ''));
  const [amount = '', ...equivalents] = selectCells((header) => AMOUNT_COLUMN.test(header));
  const notes = selectCells(
    (header) => !AMOUNT_COLUMN.test(header) && !(amount && RATIO_COLUMN.test(header)),
  );
  const equivalentText = equivalents.length > 0 ? `(${equivalents.join(' / ')})` : '';
  return ['*', amount.replace(/ ea\.?$/, ''), name, equivalentText, ...notes].join(' ');
}

/** Rewrites each table as a list. A row that spans the table becomes a line of plain text. */
export function convertTablesToLists(text: string): string {
  return text.replace(TABLE_PATTERN, (_table, body: string) => {
    const rows = body
      .split(/\n\|-.*/)
      .map(readCells)
      .filter((cells) => cells.length > 0);
    const hasHeaders = body.includes('\n!') || rows[0]?.some((cell) => /^ingredients?$/i.test(cell));
    const headers = (hasHeaders ? rows.shift() : null) ?? [];
    return rows.map((cells) => renderRow(cells, headers)).join('\n');
  });
}
