import { readdirSync, readFileSync } from 'node:fs';

import { i18n } from './i18n';
import { translateError } from './translateError';

// These codes are handled before any screen could show them.
const INTERNAL_ERROR_CODES = ['cancelled', 'decryption_failed', 'vault_damaged', 'vault_key_lost'];

const sourceText = readdirSync('src', { recursive: true })
  .filter((filePath) => /(?<!\.test)\.jsx?$/.test(filePath))
  .map((filePath) => readFileSync(`src/${filePath}`, 'utf8'))
  .join('\n');

const listMatches = (pattern) => [...sourceText.matchAll(pattern)].map((match) => match[1]);
const isMissing = (key) => !i18n.exists(key, { count: 2 });

test('every translation key in the source exists', () => {
  const keys = [...listMatches(/\bt\(\s*'([\w.]+)'/g), ...listMatches(/'(validation\.\w+)'/g)];

  expect(keys.filter(isMissing)).toEqual([]);
});

test('every error code that can reach a screen has a sentence', () => {
  const codes = listMatches(/new AppError\(\s*'(\w+)'/g).filter(
    (code) => !INTERNAL_ERROR_CODES.includes(code),
  );

  expect(codes.filter((code) => isMissing(`errors.${code}`))).toEqual([]);
});

test('a limit error states the limit', () => {
  expect(translateError({ code: 'file_too_large' })).toContain('30 MB');
});

test('an unknown error gets the general sentence, not its message', () => {
  expect(translateError(new Error('ENOENT'))).toBe('Something went wrong. Please try again.');
});
