import { normalizePlate } from '../Vehicles/plates';

// A chassis number identifies a vehicle for life, so it is compared before the plate.
const IDENTIFYING_FIELDS = ['chassisNo', 'plate'];

// OCR confuses O with 0 and I with 1.
const normalizeIdentifier = (text) =>
  normalizePlate(text).replaceAll('O', '0').replaceAll('I', '1');

const canCompare = (vehicle, fields, name) => Boolean(vehicle[name] && fields[name]);

const isMatch = (vehicle, fields, name) =>
  canCompare(vehicle, fields, name) &&
  normalizeIdentifier(vehicle[name]) === normalizeIdentifier(fields[name]);

/** Returns the vehicle that a paper's extracted `fields` identify, or undefined. */
export const findMatchingVehicle = (vehicles, fields) =>
  IDENTIFYING_FIELDS.map((name) => vehicles.find((vehicle) => isMatch(vehicle, fields, name))).find(
    Boolean,
  );

/**
 * Compares a paper's `fields` with `vehicle`. Returns `{fieldName, isMatch}` for the first field
 * that differs, else for the first that matches, or null if there is nothing to compare.
 */
export function compareWithVehicle(vehicle, fields) {
  const results = IDENTIFYING_FIELDS.filter((name) => canCompare(vehicle, fields, name)).map(
    (fieldName) => ({
      fieldName,
      isMatch: isMatch(vehicle, fields, fieldName),
    }),
  );
  return results.find((result) => !result.isMatch) ?? results[0] ?? null;
}

/** Returns the vehicle to preselect for a shared paper: the matching one, or the only one. */
export const suggestVehicle = (vehicles, fields) =>
  findMatchingVehicle(vehicles, fields) ?? (vehicles.length === 1 ? vehicles[0] : undefined);
