import { normalizePlate } from './plates';

const foldText = (text) => normalizePlate(text).normalize('NFD').replace(/\p{M}/gu, '');

/**
 * True if each word of `query` occurs in a field of `vehicle` or in `extraText`, ignoring case,
 * accents and punctuation.
 */
export function matchesVehicleSearch(vehicle, query, extraText = '') {
  const { plate, make, model, year, colour, chassisNo } = vehicle;
  const words = query.split(/\s+/).filter(Boolean);
  return words.every((word) =>
    foldText([plate, make, model, year, colour, chassisNo, extraText].join('|')).includes(
      foldText(word),
    ),
  );
}
