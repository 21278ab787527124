import { deskewItems } from './layout/deskewItems';
import { getMedian, getQuantile } from './layout/getQuantile';

// Gaps are measured in character widths.
const MIN_WORD_GAP = 0.25;
const MIN_COLUMN_GAP = 1.8;
const MAX_ROW_LENGTH = 400;

function groupIntoRows(boxes) {
  const medianHeight = getMedian(boxes.map(({ height }) => height));
  const rows = [];
  for (const box of boxes) {
    const row = rows.at(-1);
    const anchor = row?.[Math.floor(row.length / 2)];
    const rowHeight = anchor && Math.max(Math.min(box.height, anchor.height), medianHeight);
    if (anchor && box.centerY - anchor.centerY <= rowHeight * 0.55) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

// Some PDFs simulate bold by drawing the same text twice.
const isOverprint = (box, previous) =>
  box.text === previous?.text && box.left - previous.left < box.characterWidth / 3;

const measureGap = (previous, box) =>
  ((box.left - previous.right) * (previous.text.length + box.text.length)) /
  (previous.right - previous.left + box.right - box.left);

// Fragments of a PDF word have one font size. The boxes of two OCR words may touch, but differ.
const isSameTextRun = (previous, box) =>
  Math.abs(box.height - previous.height) + Math.abs(box.centerY - previous.centerY) < 0.01 &&
  !/\s/.test(previous.text.at(-1) + box.text[0]);

// pdf.js returns widely tracked text with a space after each character.
const removeTracking = (text) => (/^\S(?: \S)+$/.test(text) ? text.replace(/ /g, '') : text);

function renderRow(row, getColumnIndex) {
  let line = '';
  row.forEach((box, index) => {
    const previous = row[index - 1];
    if (isOverprint(box, previous)) return;
    const gap = previous ? measureGap(previous, box) : Infinity;
    if (gap >= MIN_COLUMN_GAP) {
      line = (previous ? `${line}  ` : '').padEnd(getColumnIndex(box));
    } else if (gap >= MIN_WORD_GAP || !isSameTextRun(previous, box)) {
      line += ' ';
    }
    line += removeTracking(box.text.trim());
  });
  return line;
}

/**
 * Lays positioned text out as monospaced rows: one space between words, two or more between
 * columns, and each column at the character index that matches its position on the page.
 *
 * @param {{text: string, frame: object, cornerPoints?: object[]}[]} items OCR lines, OCR words or
 *   PDF text items, in any order, with y increasing downwards.
 * @returns {string}
 */
export function rebuildRows(items) {
  const visibleItems = items.filter(({ text, frame }) => text.trim() !== '' && frame?.width > 0);
  if (visibleItems.length === 0) return '';

  const boxes = deskewItems(visibleItems);
  const pageLeft = boxes.reduce((minimum, { left }) => Math.min(minimum, left), Infinity);
  const pageRight = boxes.reduce((maximum, { right }) => Math.max(maximum, right), -Infinity);
  // The narrowest common type sets the grid, so that small print does not push columns right.
  const characterWidths = boxes.map(({ characterWidth }) => characterWidth);
  const gridWidth = Math.max(
    getQuantile(characterWidths, 0.15),
    (pageRight - pageLeft) / MAX_ROW_LENGTH,
  );
  const getColumnIndex = ({ left }) => Math.round((left - pageLeft) / gridWidth);

  return groupIntoRows(boxes)
    .map((row) => renderRow(row, getColumnIndex))
    .join('\n');
}
