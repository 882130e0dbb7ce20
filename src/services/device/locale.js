import {getCurrencies, getLocales} from 'react-native-localize';

// Older Android versions report Indonesian by its withdrawn code.
export const deviceLanguages = () =>
  getLocales().map(({languageCode}) =>
    languageCode === 'in' ? 'id' : languageCode,
  );

export const deviceCurrency = () => getCurrencies()[0] ?? 'USD';
