import {applicationResource, infoPlist} from './native-files.mjs';

const LANGUAGES = [
  'en',
  'vi',
  'zh-Hans',
  'fr',
  'hi',
  'id',
  'ja',
  'ko',
  'ms',
  'es',
];

const missingFrom = (place, declared) =>
  LANGUAGES.filter(language => !declared.includes(language)).map(
    language => `${language} is not in ${place}.`,
  );

export function checkLanguages() {
  const locales =
    applicationResource('android:localeConfig')['locale-config']?.locale ?? [];
  return [
    ...missingFrom(
      "Android's locale config",
      locales.map(locale => locale['android:name']),
    ),
    ...missingFrom(
      'CFBundleLocalizations',
      infoPlist().CFBundleLocalizations ?? [],
    ),
  ];
}
