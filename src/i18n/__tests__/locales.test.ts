import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ERROR_CODES } from '../../../api/http/errors';
import { CLOSE_REASONS } from '../../../domain/closeReason';
import { FIELD_PROBLEMS } from '../../../domain/problems';
import { en } from '../locales/en';
import { ptBR } from '../locales/pt-BR';

const textsOf = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (locale: object) =>
  Object.fromEntries(
    textsOf(locale).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test('both languages have the same keys, each with the same placeholders', () => {
  expect(placeholdersByKey(ptBR)).toEqual(placeholdersByKey(en));
});

test('no text is empty', () => {
  expect(textsOf({ en, ptBR }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each(['en', 'pt-BR'])('every %s file is loaded', (language) => {
  const files = readdirSync(path.join(__dirname, '../locales', language)).filter((file) =>
    file.endsWith('.json'),
  );
  expect(files.sort()).toEqual(
    Object.keys(en)
      .map((name) => `${name}.json`)
      .sort(),
  );
});

test('every code that the server can send is worded', () => {
  expect(Object.keys(en.problems).sort()).toEqual(Object.keys(FIELD_PROBLEMS).sort());
  expect(ERROR_CODES.filter((code) => !(code in en.errors))).toEqual([]);
  expect(Object.keys(en.common.closeReason).sort()).toEqual([...CLOSE_REASONS].sort());
});

test.each([
  [['pt'], 'pt-BR', 'Salvar'],
  [['de', 'pt', 'en'], 'pt-BR', 'Salvar'],
  [['en', 'pt'], 'en', 'Save'],
  [['ja'], 'en', 'Save'],
])('a device that prefers %j gets %s', (preferred, language, save) => {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => preferred.map((languageCode) => ({ languageCode })),
  }));
  const { i18n } = require('../instance');
  expect([i18n.language, i18n.t('save')]).toEqual([language, save]);
});
