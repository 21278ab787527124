import * as limits from '../constants/limits';
import { i18n } from './i18n';

/** Returns the sentence that the driver sees for `error`, chosen by its `code`. */
export const translateError = (error) =>
  i18n.t([`errors.${error.code}`, 'errors.unexpected'], { replace: { limits, ...error.details } });
