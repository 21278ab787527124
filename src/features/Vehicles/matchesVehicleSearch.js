import { normalizePlate } from './plates';

/** True if each word of `query` occurs in a field of `vehicle`, ignoring case and punctuation. */
export function matchesVehicleSearch(vehicle, query) {
  const words = query.split(/\s+/).filter(Boolean).map(normalizePlate);
  const { plate, make, model, year, colour, chassisNo } = vehicle;
  return words.every((word) =>
    normalizePlate([plate, make, model, year, colour, chassisNo].join('|')).includes(word),
  );
}
