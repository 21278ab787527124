const DIGIT_BY_LETTER = {
  o: '0',
  q: '0',
  d: '0',
  i: '1',
  l: '1',
  '!': '1',
  z: '2',
  s: '5',
  b: '8',
};
const CANONICAL_GLYPHS = { 0: 'o', 1: 'i', l: 'i', '!': 'i', 5: 's', 8: 'b', rn: 'm', vv: 'w' };

/** `3O` → `30`. For text that is known to be a number. */
export const repairDigits = (text) =>
  text.replace(/[oqdil!zsb]/gi, (letter) => DIGIT_BY_LETTER[letter.toLowerCase()]);

/** Returns a key that is equal for texts that OCR confuses: `Exp1ry Date` → `expirydate`. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .replace(/[01l!58]|rn|vv/g, (glyph) => CANONICAL_GLYPHS[glyph])
    .replace(/[^a-z\d]/g, '');
