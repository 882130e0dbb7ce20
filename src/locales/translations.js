// A language's file is evaluated only when that language is used.
export const TRANSLATIONS = {
  en: () => require('./en.json'),
  vi: () => require('./vi.json'),
  zh: () => require('./zh.json'),
  fr: () => require('./fr.json'),
  hi: () => require('./hi.json'),
  id: () => require('./id.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  ms: () => require('./ms.json'),
  es: () => require('./es.json'),
};
