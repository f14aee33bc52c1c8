import { globSync } from 'node:fs';
import path from 'node:path';
import { createTranslator, defineTranslations } from '../../src/i18n/translator';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

const listPlaceholders = (text: string) => (text.match(/{{\w+}}/g) ?? []).sort();

test.each(globSync('**/*translations.ts', { cwd: SOURCE_DIRECTORY }))(
  '%s has the same placeholders in both languages',
  (file) => {
    const [translations] = Object.values(require(path.join(SOURCE_DIRECTORY, file)));
    for (const [key, text] of Object.entries<string>(translations['zh-TW'])) {
      expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(translations.en[key])]);
    }
  },
);

const SAMPLE = defineTranslations({
  en: { days: '{{count}} days', days_one: 'One day', greeting: 'Hello, {{name}}' },
  'zh-TW': { days: '{{count}} 天', greeting: '{{name}}，你好' },
});

test('selects the singular in English only', () => {
  expect([1, 2].map((count) => createTranslator(SAMPLE, 'en')('days', { count }))).toEqual([
    'One day',
    '2 days',
  ]);
  expect(createTranslator(SAMPLE, 'zh-TW')('days', { count: 1 })).toBe('1 天');
});

test('inserts a value literally', () => {
  const name = '<b>$t(days) & {{count}} $&';
  expect(createTranslator(SAMPLE, 'en')('greeting', { name })).toBe(`Hello, ${name}`);
});
