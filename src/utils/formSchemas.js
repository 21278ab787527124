import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '../constants/limits';

// A schema's error messages are keys in locales/en.json.

/** Folds full-width characters and removes the invisible ones that pasted text carries. */
const normalizeIdentifier = (text) => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

/** Free text, with its white space collapsed. */
export const textSchema = z
  .string()
  .overwrite((text) =>
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .max(MAX_TEXT_LENGTH, 'validation.tooLong');

export const referenceSchema = z.string().overwrite(normalizeIdentifier).pipe(textSchema);

/** `nze161 – 0000001` → `NZE161-0000001` */
export const serialNumberSchema = z
  .string()
  .overwrite((text) =>
    normalizeIdentifier(text)
      .replace(/\s/g, '')
      .replace(/\p{Pd}/gu, '-')
      .toUpperCase(),
  )
  .max(MAX_TEXT_LENGTH, 'validation.tooLong');

/** `000-000 001` → `000000001` */
export const digitsSchema = serialNumberSchema.overwrite((text) => text.replace(/[-.]/g, ''));

export const convertEmptyToNull = (value) => value || null;

/** Returns the `fieldNames` of `record` as form values, in which an absent value is empty text. */
export const createTextValues = (record, fieldNames) =>
  Object.fromEntries(fieldNames.map((name) => [name, String(record[name] ?? '')]));
