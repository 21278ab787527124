// Short words in a make or model are usually initials: BMW, CR-V, GTI.
const NAME_WORD_PATTERN = /\b([A-Z])([A-Z]{3,})\b/g;
const COLOUR_WORD_PATTERN = /\b([A-Z])([A-Z]+)\b/g;

const capitalizeWords = (text, pattern) =>
  text?.replace(pattern, (word, initial, rest) => initial + rest.toLowerCase());

/** Returns extracted `fields` as a driver would type them: `TOYOTA` → `Toyota`. */
export const suggestVehicleFields = (fields) => ({
  ...fields,
  make: capitalizeWords(fields.make, NAME_WORD_PATTERN),
  model: capitalizeWords(fields.model, NAME_WORD_PATTERN),
  colour: capitalizeWords(fields.colour, COLOUR_WORD_PATTERN),
});
