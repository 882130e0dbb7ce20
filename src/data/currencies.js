// ISO 4217 minor digits, where they are not 2. Platforms disagree on these, and
// stored amounts depend on them, so an entry never changes.
const CODES_BY_DIGITS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

export const MINOR_DIGITS = Object.fromEntries(
  Object.entries(CODES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(' ').map(code => [code, Number(digits)]),
  ),
);

// What people type around an amount, in lower case.
export const CURRENCY_WORDS = (
  'rp rm rs fr cfa fcfa rmb d đ vnđ dong đồng rupiah ringgit rupee rupees yen ' +
  'yuan won euro euros dollar dollars dólares peso pesos 円 元 圆 块 원 रु रू रुपये रुपए'
).split(' ');
export const MULTIPLIER_WORDS = (
  'k m b mn bn mil mille millón millones million millions thousand l lac lakh ' +
  'lakhs cr crore tr triệu nghìn ngàn tỷ jt juta rb ribu w हज़ार हजार लाख करोड़'
).split(' ');
