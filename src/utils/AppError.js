/**
 * An expected failure. `message` is for developers; the driver sees the translation of
 * `errors.<code>`, interpolated with `details`.
 */
export class AppError extends Error {
  constructor(code, message, { details, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
