// The marks are listed because Hermes on iOS cannot report them. English dates
// are day-first on the 24-hour clock, as running orders are written.
export const LANGUAGES = {
  en: {name: 'English', dateLocale: 'en-GB', group: ',', decimal: '.'},
  vi: {name: 'Tiếng Việt', group: '.', decimal: ','},
  zh: {name: '简体中文', group: ',', decimal: '.'},
  fr: {name: 'Français', group: ' ', decimal: ','},
  hi: {name: 'हिन्दी', group: ',', decimal: '.', twelveHour: true},
  id: {name: 'Bahasa Indonesia', group: '.', decimal: ','},
  ja: {name: '日本語', group: ',', decimal: '.'},
  ko: {name: '한국어', group: ',', decimal: '.', twelveHour: true},
  ms: {name: 'Bahasa Melayu', group: ',', decimal: '.', twelveHour: true},
  es: {name: 'Español', group: '.', decimal: ','},
};
