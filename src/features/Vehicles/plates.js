export const MAX_PLATE_LENGTH = 8;

const PLATE_CLASSES = [
  { name: 'rental', pattern: /^(RR)(\d{4})$/ },
  { name: 'passenger', pattern: /^(P[A-Z])(\d{3}[A-Z\d])$/ },
  { name: 'commercial', pattern: /^(C[A-Z])(\d{3}[A-Z\d])$/ },
  { name: 'government', pattern: /^(\d{2})(\d{4})$/ },
  { name: 'private', pattern: /^(\d{4})([A-Z]{1,2})$/ },
];

/** The names, in `tokens.colors.fixed`, of each plate class's colours. */
export const PLATE_COLOR_TOKENS = {
  private: { text: 'plateBlue', fill: 'white' },
  passenger: { text: 'white', fill: 'plateRed' },
  commercial: { text: 'white', fill: 'plateGreen' },
  rental: { text: 'plateGreen', fill: 'white' },
  government: { text: 'plateBlack', fill: 'plateYellow' },
};

const findPlateClass = (plate) => PLATE_CLASSES.find(({ pattern }) => pattern.test(plate));

/** `1234 ab` and `1234-AB` → `1234AB` */
export const normalizePlate = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\s.\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();

export const getPlateClass = (plate) => findPlateClass(plate)?.name ?? 'private';

/** `1234AB` → `1234 AB`. A plate of no known class is returned unchanged. */
export function formatPlate(plate) {
  const plateClass = findPlateClass(plate);
  return plateClass ? plate.replace(plateClass.pattern, '$1 $2') : plate;
}
