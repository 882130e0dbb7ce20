import {getCurrencies, getLocales} from 'react-native-localize';

export const deviceLanguages = () =>
  getLocales().map(locale => locale.languageCode);

export const deviceCurrency = () => getCurrencies()[0] ?? 'USD';
