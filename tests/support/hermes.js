// Tests see only what Hermes gives a phone.
const {Platform} = require('react-native');

delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;
delete global.crypto;
if (Platform.OS === 'ios') delete Intl.NumberFormat.prototype.formatToParts;
