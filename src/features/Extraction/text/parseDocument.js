import { joinWrappedDates } from './joinWrappedDates';
import { normalizeLines } from './normalizeLines';
import { tokenizeLine } from './tokenizeLine';

// Longer lines continue in a new row. Every search is limited to a few rows, so this bound keeps
// extraction linear in the length of the text.
const MAX_ROW_TOKEN_COUNT = 80;

function appendToken(row, token, line) {
  token.text = line.slice(token.start, token.end);
  token.row = row;
  token.index = row.tokens.length;
  if (token.index === 0 || token.gapBefore.includes('  ')) {
    row.cells.push({ row, index: row.cells.length, start: token.start, tokens: [] });
  }
  token.cell = row.cells.at(-1);
  token.cell.end = token.end;
  token.cell.tokens.push(token);
  row.tokens.push(token);
}

/**
 * Parses `text` into rows of cells of tokens. Two or more spaces separate cells. Each token links
 * to its `row` and `cell` and holds the punctuation around it as `gapBefore` and `gapAfter`; each
 * row links to the `previous` and `next` row.
 */
export function parseDocument(text) {
  const lines = joinWrappedDates(normalizeLines(text));
  const rows = [];
  for (const line of lines) {
    tokenizeLine(line).forEach((token, index, tokens) => {
      if (index % MAX_ROW_TOKEN_COUNT === 0) {
        const previous = rows.at(-1);
        rows.push({ index: rows.length, line, tokens: [], cells: [], previous, next: undefined });
        if (previous) previous.next = rows.at(-1);
      }
      token.gapBefore = line.slice(tokens[index - 1]?.end ?? 0, token.start);
      token.gapAfter = line.slice(token.end, tokens[index + 1]?.start);
      appendToken(rows.at(-1), token, line);
    });
  }
  return { text: lines.join('\n'), rows, tokens: rows.flatMap((row) => row.tokens) };
}
