// Hermes lacks Intl.PluralRules; without it i18next would use English plurals.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {LANGUAGES} from '../data/languages';
import {TRANSLATIONS} from '../locales/translations';
import {deviceLanguages} from './device/locale';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  // A test keeps every language complete, so English need not be loaded too.
  fallbackLng: false,
  resources: {},
  initAsync: false,
  interpolation: {escapeValue: false},
});

const isOurs = code => Object.keys(LANGUAGES).includes(code);

/** Loads the language that a setting means, and gives its code. */
export function loadLanguage(setting) {
  const code = isOurs(setting)
    ? setting
    : deviceLanguages().find(isOurs) ?? 'en';
  if (!i18n.hasResourceBundle(code, 'translation')) {
    i18n.addResourceBundle(
      code,
      'translation',
      TRANSLATIONS[code](),
      false,
      false,
      {silent: true, skipCopy: true},
    );
  }
  return code;
}

const REMEMBERED_TEXTS = 500;

/** A `t` that keeps its recent texts: i18next is slow, and rows repeat theirs. */
export function remembering(t, code) {
  const texts = new Map();

  // Only a count chooses between wordings, so other values need no new lookup.
  function translate(key, values) {
    if (!values) return t(key, {skipInterpolation: true});
    return 'count' in values
      ? t(key, values)
      : i18n.services.interpolator.interpolate(recall(key), values, code, {});
  }

  function recall(key, values) {
    const asked = values ? key + JSON.stringify(values) : key;
    if (!texts.has(asked)) {
      const text = translate(key, values);
      if (texts.size === REMEMBERED_TEXTS) texts.clear();
      texts.set(asked, text);
    }
    return texts.get(asked);
  }
  return recall;
}
