import { digitsSchema } from '../../utils/formSchemas';

const MIN_PIN_LENGTH = 6;
export const MAX_PIN_LENGTH = 12;

// Crockford's base 32 has no I, L, O or U. 24 characters hold 120 bits.
const RECOVERY_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECOVERY_CODE_LENGTH = 24;

export const pinSchema = digitsSchema.regex(
  new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`),
  'validation.pinFormat',
);

export const recoveryCodeSchema = digitsSchema
  .overwrite((text) => text.replace(/O/g, '0').replace(/[IL]/g, '1'))
  .length(RECOVERY_CODE_LENGTH, 'validation.recoveryCodeFormat');

const createRandomText = (crypto, alphabet, length) =>
  Array.from({ length }, () => alphabet[crypto.getRandomInteger(alphabet.length)]).join('');

export const createRandomPin = (crypto) => createRandomText(crypto, '0123456789', MAX_PIN_LENGTH);

export const createRecoveryCode = (crypto) =>
  createRandomText(crypto, RECOVERY_CODE_ALPHABET, RECOVERY_CODE_LENGTH);

/** `482913550172` → `4829 1355 0172` */
export const formatSecret = (secret) => secret.match(/.{1,4}/g).join(' ');
