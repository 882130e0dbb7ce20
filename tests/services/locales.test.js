import {readdirSync, readFileSync} from 'fs';
import {join} from 'path';
import 'intl-pluralrules';
import {LANGUAGES} from '../../src/data/languages';
import {TRANSLATIONS} from '../../src/locales/translations';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
const placeholders = text => (text.match(/{{.*?}}/g) ?? []).sort();

const english = new Map(flatten(TRANSLATIONS.en()));
const baseKeys = [
  ...new Set([...english.keys()].map(key => key.replace(PLURAL, ''))),
];

describe.each(Object.keys(LANGUAGES))('language %s', code => {
  const strings = new Map(flatten(TRANSLATIONS[code]()));

  test('has every key, in each of its plural forms, and no other', () => {
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const expected = baseKeys.flatMap(key =>
      english.has(key) ? key : forms.map(form => `${key}_${form}`),
    );
    expect([...strings.keys()].sort()).toEqual(expected.sort());
  });

  test('keeps every placeholder, and leaves no string empty', () => {
    for (const [key, text] of strings) {
      const source = english.get(key.replace(PLURAL, '_other'));
      expect([key, text.trim() !== '', placeholders(text)]).toEqual([
        key,
        true,
        placeholders(source),
      ]);
    }
  });
});

test('every key that the code spells out exists', () => {
  const root = join(__dirname, '../../src');
  const groups = [...new Set(baseKeys.map(key => key.split('.')[0]))].join('|');
  const used = readdirSync(root, {recursive: true})
    .filter(path => /\.jsx?$/.test(path))
    .flatMap(
      path =>
        readFileSync(join(root, path), 'utf8').match(
          new RegExp(`(?<=')(${groups})\\.[\\w.]+(?=')`, 'g'),
        ) ?? [],
    )
    .filter(key => !key.endsWith('.json'));
  expect(used.length).toBeGreaterThan(200);
  expect(used.filter(key => !baseKeys.includes(key))).toEqual([]);
});
